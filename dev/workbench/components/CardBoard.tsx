import { CARD_COLUMNS, liveScene, shownCards, type Card, type Library } from '@cardlark/protocol';
import { base64 } from '@scure/base';
import { memo, type ReactNode } from 'react';
import type { ChildDevice } from '../../child-device/childDevice';
import { speaker } from '../../stand-ins/browser/speaker';

function fileOf({ state }: ChildDevice, hash: string): Uint8Array {
  return state.files.get(hash)?.bytes ?? new Uint8Array();
}

const CardButton = memo(function CardButton({
  device,
  card,
}: {
  device: ChildDevice;
  card: Card;
}): ReactNode {
  function tap(): void {
    device.tap(card.id);
    if (card.sound) void speaker(fileOf(device, card.sound), () => undefined);
  }
  return (
    <button onClick={tap}>
      <img
        src={`data:image/jpeg;base64,${base64.encode(fileOf(device, card.image))}`}
        alt=""
        loading="lazy"
      />
      {card.label}
    </button>
  );
});

/** What the child sees. */
export const CardBoard = memo(function CardBoard({
  device,
  library,
}: {
  device: ChildDevice;
  library: Library;
}): ReactNode {
  const { activeSceneId, cardSize } = library.settings;
  return (
    <>
      <h3>{liveScene(library, activeSceneId)?.name ?? 'All cards'}</h3>
      <div
        className="board"
        style={{ gridTemplateColumns: `repeat(${CARD_COLUMNS[cardSize]}, minmax(0, 1fr))` }}
      >
        {shownCards(library).map((card) => (
          <CardButton key={card.id} device={device} card={card} />
        ))}
      </div>
    </>
  );
});

import type { Scene } from '@cardlark/protocol';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dialog,
  Menu,
  SortableList,
  SortableRow,
  useMoveItems,
  type SortableRowProps,
} from '../../../components/ui';
import { CardPicture } from '../../common/components/CardPicture';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useCard, useChild } from '../../common/hooks/useChild';
import { useSceneCards } from '../hooks/useSceneCards';
import { useTakeOut } from '../hooks/useTakeOut';
import { useUndoableDrop } from '../hooks/useUndoableDrop';

function CardRow({ id, sorting }: SortableRowProps): ReactNode {
  const navigation = useNavigation();
  const card = useCard(id);
  return (
    card && (
      <SortableRow
        title={card.label}
        leading={<CardPicture hash={card.image} width={48} />}
        sorting={sorting}
        onPress={() => navigation.navigate('CardDetail', { cardId: id })}
      />
    )
  );
}

/** A scene's cards, to be moved or taken out. */
export function SceneCardList({ scene, empty }: { scene: Scene; empty: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const { scenes } = useChild();
  const attempt = useAttempt();
  const takeOut = useTakeOut();
  const cardIds = useSceneCards(scene.id, (cards) => cards.map(({ id }) => id));
  const move = useCallback(
    (id: string, to: number) => scenes.moveCard(scene.id, id, to),
    [scenes, scene.id]
  );
  const drop = useUndoableDrop(move);

  const [managedId, setManagedId] = useState('');
  const managed = useCard(managedId);
  const moves = useMoveItems(cardIds, managedId, (id, to) => attempt(() => move(id, to)));
  const close = (): void => setManagedId('');

  function remove(): void {
    close();
    takeOut(scene.id, managedId);
  }

  return (
    <>
      <SortableList
        ids={cardIds}
        Row={CardRow}
        onMove={drop}
        onOptions={setManagedId}
        empty={empty}
      />
      {managed && cardIds.includes(managedId) && (
        <Dialog title={managed.label} onClose={close}>
          <Menu
            status={moves.place}
            onClose={close}
            items={[
              ...moves.items,
              {
                icon: 'remove',
                title: t('editor.remove'),
                danger: true,
                onPress: () => attempt(remove),
              },
            ]}
          />
        </Dialog>
      )}
    </>
  );
}

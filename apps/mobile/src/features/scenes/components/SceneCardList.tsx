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
import { useAttempt, useOfferUndo } from '../../common/hooks/useAttempt';
import { useCard, useChild } from '../../common/hooks/useChild';
import { useSceneCards } from '../hooks/useSceneCards';
import { useTakeOut } from '../hooks/useTakeOut';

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
  const { scenes, store } = useChild();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const takeOut = useTakeOut();
  const cardIds = useSceneCards(scene.id, (cards) => cards.map(({ id }) => id));
  const move = useCallback(
    (id: string, to: number) => attempt(() => scenes.moveCard(scene.id, id, to)),
    [attempt, scenes, scene.id]
  );

  // A thumb that means to scroll can catch a handle.
  const drop = useCallback(
    (id: string, to: number) =>
      attempt(() => {
        const name = store.getState().library.cards.get(id)?.label;
        const undo = scenes.moveCard(scene.id, id, to);
        if (undo) offerUndo(t('editor.moved', { name }), undo);
      }),
    [t, attempt, offerUndo, store, scenes, scene.id]
  );

  const [managedId, setManagedId] = useState('');
  const managed = useCard(managedId);
  const moves = useMoveItems(cardIds, managedId, move);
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

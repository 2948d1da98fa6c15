import { liveCard, type Card } from '@cardlark/protocol';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, CheckRow, Header, Screen, SearchField } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { NoCards } from '../../library/components/NoCards';
import { useCardSearch } from '../../library/hooks/useCardSearch';
import { CardPicture } from '../../common/components/CardPicture';
import { GoneScreen } from '../../common/components/GoneScreen';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild, useChildState, useScene } from '../../common/hooks/useChild';
import { useListReset } from '../../common/hooks/useListReset';

interface ChoiceProps {
  card: Card;
  alreadyIn: boolean;
  picked: boolean;
  onToggle: (cardId: string) => void;
}

const Choice = memo(function Choice({ card, alreadyIn, picked, onToggle }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CheckRow
      title={card.label}
      detail={alreadyIn ? t('editor.alreadyIn') : undefined}
      leading={<CardPicture hash={card.image} width={56} />}
      checked={alreadyIn || picked}
      disabled={alreadyIn}
      onPress={() => onToggle(card.id)}
    />
  );
});

export function AddCardsScreen({ route }: ScreenProps<'AddCards'>): ReactNode {
  const { t } = useTranslation();
  const { scenes } = useChild();
  const attempt = useAttempt();
  const { sceneId } = route.params;
  const scene = useScene(sceneId);
  const members = useMemo(() => new Set(scene?.cardIds), [scene]);
  const [query, setQuery] = useState('');
  const matches = useCardSearch(query);
  const list = useListReset<Card>(query);

  const [ticked, setTicked] = useState<string[]>([]);
  const [done, setDone] = useState(false);
  // Another caregiver may add or delete a card while it is ticked here.
  const picked = useChildState(({ library }) =>
    ticked.filter((id) => liveCard(library, id) && !members.has(id))
  );
  const toggle = useCallback(
    (id: string) =>
      setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    []
  );

  function add(): void {
    scenes.addCards(sceneId, picked);
    setDone(true);
  }

  if (!scene) return <GoneScreen kind="scenes" />;
  const count = picked.length;
  return (
    <Screen
      list
      header={<Header title={t('editor.addCards')} />}
      top={<SearchField label={t('library.search')} onSearch={setQuery} />}
      footer={
        <Button
          title={t('editor.addCount', { count })}
          disabled={count === 0}
          onPress={() => attempt(add)}
        />
      }
    >
      <FlashList
        {...list}
        data={matches}
        renderItem={({ item }) => (
          <Choice
            card={item}
            alreadyIn={members.has(item.id)}
            picked={picked.includes(item.id)}
            onToggle={toggle}
          />
        )}
        ListEmptyComponent={<NoCards query={query} />}
        contentContainerStyle={styles.list}
      />
      <LeaveGuard
        unsaved={count > 0}
        done={done}
        title={t('editor.discardTitle')}
        text={t('editor.discardText')}
        onDiscard={() => setDone(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.sm } });

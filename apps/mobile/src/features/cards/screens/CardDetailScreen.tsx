import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Header,
  Icon,
  Panel,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { CardPicture } from '../../common/components/CardPicture';
import { GoneScreen } from '../../common/components/GoneScreen';
import { useCard, useChildState, useMediaPath } from '../../common/hooks/useChild';
import { usePlay } from '../../common/hooks/usePlay';
import { DeleteCardDialog, RenameCardDialog } from '../components/CardDialogs';
import { CardScenes } from '../components/CardScenes';

export function CardDetailScreen({ navigation, route }: ScreenProps<'CardDetail'>): ReactNode {
  const { t } = useTranslation();
  const { cardId } = route.params;
  const card = useCard(cardId);
  const unsent = useChildState(({ unsentCardIds }) => unsentCardIds.has(cardId));
  const sound = useMediaPath(card?.sound);
  const play = usePlay();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  if (!card) return <GoneScreen kind="card" />;
  return (
    <Screen header={<Header title={t('card.title')} />}>
      <Stack centred>
        <CardPicture hash={card.image} width={200} />
        <Text role="heading" variant="display" centred>
          {card.label}
        </Text>
        {card.sound && <Button icon="play" title={t('card.play')} onPress={() => play(sound)} />}
        <Stack wrap centred gap="sm" style={styles.marks}>
          {!card.sound && <Badge tone="warning" icon="silent" text={t('card.noSound')} />}
          {unsent && <Badge tone="info" icon="clock" text={t('card.unsent')} />}
        </Stack>
      </Stack>
      <Panel flush>
        <Row
          title={t('common.rename')}
          leading={<Icon name="rename" colour="primary" />}
          onPress={() => setDialog('rename')}
        />
        <Row
          title={t('card.replacePhoto')}
          leading={<Icon name="camera" colour="primary" />}
          onPress={() => navigation.navigate('ReplacePhoto', { cardId })}
        />
        <Row
          title={card.sound ? t('card.reRecord') : t('card.record')}
          leading={<Icon name="mic" colour="primary" />}
          onPress={() => navigation.navigate('ReplaceSound', { cardId })}
        />
      </Panel>
      <CardScenes cardId={cardId} />
      <Button
        variant="plainDanger"
        icon="trash"
        title={t('card.delete')}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && <RenameCardDialog card={card} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && <DeleteCardDialog card={card} onClose={() => setDialog(null)} />}
    </Screen>
  );
}

// On the picture, so that nothing moves under a finger when a mark goes.
const styles = StyleSheet.create({ marks: { position: 'absolute', top: space.sm } });

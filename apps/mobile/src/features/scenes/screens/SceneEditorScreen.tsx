import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  Segments,
  Stack,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { size } from '../../../theme';
import { useNewCard } from '../../cards/hooks/useNewCard';
import { GoneScreen } from '../../common/components/GoneScreen';
import { useScene } from '../../common/hooks/useChild';
import { ChildScreenPreview } from '../components/ChildScreenPreview';
import { SceneBadge } from '../components/SceneBadge';
import { SceneCardList } from '../components/SceneCardList';
import { SceneDialog } from '../components/SceneDialog';
import { useBlankWarning } from '../hooks/useBlankWarning';
import { useSceneCards } from '../hooks/useSceneCards';
import { useSceneSummary } from '../hooks/useSceneSummary';
import { useSceneSwitch } from '../hooks/useSceneSwitch';

function ShowScene({ sceneId }: { sceneId: string }): ReactNode {
  const { t } = useTranslation();
  const { status } = useSceneSummary(sceneId);
  const { switchTo, undo } = useSceneSwitch();
  return (
    <Stack wrap centred style={styles.status}>
      {status ? (
        <Stack row>
          <SceneBadge status={status} />
        </Stack>
      ) : (
        <Button
          variant="plain"
          size="compact"
          icon="device"
          title={t('switcher.show')}
          onPress={() => switchTo(sceneId)}
        />
      )}
      {undo && <Button {...undo} variant="plain" size="compact" />}
    </Stack>
  );
}

function EmptyScene({ sceneId }: { sceneId: string }): ReactNode {
  const { t } = useTranslation();
  const warning = useBlankWarning();
  return (
    <Stack gap="none">
      {warning?.sceneId === sceneId && <Banner text={warning.text} />}
      <EmptyState icon="photos" title={t('editor.emptyTitle')} text={t('editor.emptyText')} />
    </Stack>
  );
}

function ScenePreview({ sceneId, empty }: { sceneId: string; empty: ReactElement }): ReactNode {
  return <ChildScreenPreview cards={useSceneCards(sceneId, (cards) => cards)} empty={empty} />;
}

export function SceneEditorScreen({ navigation, route }: ScreenProps<'SceneEditor'>): ReactNode {
  const { t } = useTranslation();
  const { sceneId } = route.params;
  const scene = useScene(sceneId);
  const newCard = useNewCard(sceneId);
  const [tab, setTab] = useState<'cards' | 'preview'>('cards');
  const [managing, setManaging] = useState(false);
  if (!scene) return <GoneScreen kind="scenes" />;

  const tabs = (['cards', 'preview'] as const).map((value) => ({
    value,
    title: t(`editor.${value}Tab`),
  }));
  const empty = <EmptyScene sceneId={sceneId} />;
  return (
    <Screen
      list
      header={
        <Header
          title={scene.name}
          end={{
            icon: 'more',
            title: t('common.optionsFor', { name: scene.name }),
            onPress: () => setManaging(true),
          }}
        />
      }
      top={
        <Stack gap="xs">
          <ShowScene sceneId={sceneId} />
          <Segments role="tab" label={scene.name} options={tabs} value={tab} onChange={setTab} />
        </Stack>
      }
      footer={
        <Stack wrap gap="sm">
          <Button grow variant="outline" {...newCard} />
          <Button
            grow
            icon="photos"
            title={t('editor.addCards')}
            onPress={() => navigation.navigate('AddCards', { sceneId })}
          />
        </Stack>
      }
    >
      {tab === 'cards' ? (
        <SceneCardList scene={scene} empty={empty} />
      ) : (
        <ScenePreview sceneId={sceneId} empty={empty} />
      )}
      {managing && (
        <SceneDialog
          sceneId={sceneId}
          onClose={() => setManaging(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { minHeight: size.touch, alignContent: 'center' } });

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel, Row, SectionTitle, Sheet, Stack } from '../../../components/ui';
import { useChildName } from '../../common/hooks/useChild';
import { SceneCarousel } from '../carousel/SceneCarousel';
import { useSceneRow } from '../hooks/useSceneRow';
import { useSceneIds } from '../hooks/useSceneSummary';
import { useSceneSwitch } from '../hooks/useSceneSwitch';
import { NoScenes } from './NoScenes';
import { WhatChildSees } from './WhatChildSees';

function SceneChoice({ sceneId, onPress }: { sceneId: string; onPress: () => void }): ReactNode {
  return <Row {...useSceneRow(sceneId)} onPress={onPress} />;
}

/** Chooses what the child's device shows: by a swipe, or from a list when the scene is far off. */
export function SceneSwitcher(): ReactNode {
  const { t } = useTranslation();
  const child = useChildName();
  const sceneIds = useSceneIds();
  const { switchTo, undo } = useSceneSwitch();
  const [listing, setListing] = useState(false);

  function choose(sceneId: string): void {
    setListing(false);
    switchTo(sceneId);
  }

  if (sceneIds.length === 0)
    return (
      <Panel flush>
        <NoScenes />
      </Panel>
    );
  return (
    <Stack gap="none">
      <SectionTitle title={t('switcher.title', { child })}>
        <Button
          variant="plain"
          size="compact"
          title={t('switcher.all')}
          onPress={() => setListing(true)}
        />
      </SectionTitle>
      <SceneCarousel sceneIds={sceneIds} onChoose={switchTo} />
      <WhatChildSees undo={undo} />
      {listing && (
        <Sheet
          title={t('switcher.listTitle')}
          onClose={() => setListing(false)}
          items={sceneIds.map((id) => ({ id }))}
          renderItem={({ id }) => <SceneChoice sceneId={id} onPress={() => choose(id)} />}
        />
      )}
    </Stack>
  );
}

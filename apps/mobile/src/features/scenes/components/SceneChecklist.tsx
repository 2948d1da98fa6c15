import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, CheckRow, LiveText, Panel, SectionTitle, Stack } from '../../../components/ui';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChildName, useScenes } from '../../common/hooks/useChild';
import { useNewScene } from '../hooks/useNewScene';

/** Unticked scenes past this wait behind a button, so that 50 do not bury what follows. */
const SHOWN_AT_FIRST = 12;

interface SceneChecklistProps {
  sceneIds: readonly string[];
  onChange: (sceneId: string, ticked: boolean) => void;
}

/** Which scenes a card is in. */
export function SceneChecklist({ sceneIds, onChange }: SceneChecklistProps): ReactNode {
  const { t } = useTranslation();
  const child = useChildName();
  const scenes = useScenes();
  const attempt = useAttempt();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { action, dialog } = useNewScene((sceneId) => {
    setShown(Infinity);
    attempt(() => onChange(sceneId, true));
  });
  // A row that is unticked stays, so that the next one does not come under the finger.
  const [tickedAtFirst] = useState(sceneIds);
  const rows = scenes.filter(
    ({ id }, index) => index < shown || sceneIds.includes(id) || tickedAtFirst.includes(id)
  );
  const count = scenes.filter(({ id }) => sceneIds.includes(id)).length;

  return (
    <Stack gap="sm">
      <SectionTitle title={t('scenes.title')}>
        <Button {...action} variant="plain" size="compact" />
      </SectionTitle>
      <LiveText variant="small" colour={count === 0 ? 'accent' : 'secondary'} style={styles.note}>
        {count === 0 ? t('card.inNoScene', { child }) : t('card.inScenes', { count })}
      </LiveText>
      {scenes.length > 0 && (
        <Panel flush>
          {rows.map(({ id, name }) => {
            const checked = sceneIds.includes(id);
            return (
              <CheckRow
                key={id}
                title={name}
                checked={checked}
                onPress={() => attempt(() => onChange(id, !checked))}
              />
            );
          })}
          {scenes.length > rows.length && (
            <Button
              variant="plain"
              icon="expand"
              title={t('scenes.showAll')}
              onPress={() => setShown(Infinity)}
            />
          )}
        </Panel>
      )}
      {dialog}
    </Stack>
  );
}

// Two lines high whatever it says, so that a tick does not move the list under the finger.
const styles = StyleSheet.create({ note: { minHeight: 40 } });

import { cleanText, LIMITS } from '@cardlark/protocol';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Badge, Button, showToast, Stack, Text, TextField } from '../../../components/ui';
import type { Draft } from '../../../sync/types';
import { useCramped } from '../../../theme';
import { SceneChecklist } from '../../scenes/components/SceneChecklist';
import { CardPicture } from '../../common/components/CardPicture';
import { useApp } from '../../common/hooks/useApp';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild, useChildName } from '../../common/hooks/useChild';
import { useTextRule } from '../../common/hooks/useTextRule';
import { useDuplicateHint } from '../hooks/useDuplicateHint';
import { WizardStep } from './WizardStep';

export function DoneStep({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useApp().platform;
  const edits = useChild().draft;
  const attempt = useAttempt();
  const duplicateHint = useDuplicateHint();
  // Held here as well, so that what is typed stays on the screen even when it cannot be stored.
  const [label, setLabel] = useState(draft.label);
  const { error, check } = useTextRule(label, LIMITS.labelLength);
  const field = useRef<TextInput>(null);
  const { sceneIds } = draft;

  function type(text: string): void {
    setLabel(text);
    attempt(() => edits.update({ label: text }));
  }

  function tick(sceneId: string, ticked: boolean): void {
    edits.update({
      sceneIds: ticked ? [...sceneIds, sceneId] : sceneIds.filter((id) => id !== sceneId),
    });
  }

  function save(addAnother: boolean): void {
    if (!check()) {
      // Taking the focus anew scrolls the field, and so its error, into view.
      field.current?.blur();
      return field.current?.focus();
    }
    attempt(() => {
      if (label !== draft.label) edits.update({ label });
      if (!edits.save()) return;
      haptics.play('success');
      showToast({
        key: 'saved',
        tone: 'success',
        text: t('wizard.saved', { name: cleanText(label) }),
      });
      if (addAnother) edits.begin(sceneIds);
    });
  }

  // With large text, a fixed footer and the keyboard together would hide the field.
  const cramped = useCramped();
  const footer = (
    <Stack wrap gap="sm">
      <Button
        grow
        variant="outline"
        size="compact"
        title={t('wizard.saveAndAdd')}
        onPress={() => save(true)}
      />
      <Button grow title={t('common.save')} onPress={() => save(false)} />
    </Stack>
  );
  return (
    <WizardStep step="done" footer={!cramped && footer}>
      <Stack row>
        <CardPicture hash={draft.image ?? undefined} width={72} />
        <Stack fill gap="xs">
          <Text role="heading" variant="heading">
            {t('wizard.forChild', { child: useChildName() })}
          </Text>
          {!draft.sound && <Badge tone="warning" icon="silent" text={t('card.noSound')} />}
        </Stack>
      </Stack>
      <TextField
        ref={field}
        autoFocus
        label={t('card.label')}
        value={label}
        onChangeText={type}
        error={error}
        hint={duplicateHint(label)}
      />
      <SceneChecklist sceneIds={sceneIds} onChange={tick} />
      {cramped && footer}
    </WizardStep>
  );
}

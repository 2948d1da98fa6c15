import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Header, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { GoneScreen } from '../../common/components/GoneScreen';
import { useApp } from '../../common/hooks/useApp';
import { useCard, useChild } from '../../common/hooks/useChild';
import { useSubmit } from '../../common/hooks/useSubmit';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { SoundRecorder } from '../components/SoundRecorder';
import { useRecorder } from '../hooks/useRecorder';

/** The card keeps its old sound until a new take is saved. */
export function ReplaceSoundScreen({ route }: ScreenProps<'ReplaceSound'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useApp().platform;
  const { cards } = useChild();
  const { cardId } = route.params;
  const card = useCard(cardId);
  const [take, setTake] = useState<string | null>(null);
  const [done, setDone] = useState(false);
  const recorder = useRecorder(setTake);
  const save = useSubmit(
    () => take && cards.replaceMedia(cardId, 'sound', take),
    () => setDone(true)
  );

  useEffect(() => () => void (take && files.remove(take).catch(() => undefined)), [files, take]);

  if (!card) return <GoneScreen kind="card" />;
  return (
    <Screen
      header={<Header title={card.label} />}
      footer={
        <Button
          title={t('common.save')}
          busy={save.busy}
          disabled={!take || recorder.busy}
          onPress={save.submit}
        />
      }
    >
      {save.failure && <Banner tone="danger" text={save.failure} />}
      <SoundRecorder image={card.image} take={take} recorder={recorder} />
      <LeaveGuard
        unsaved={take !== null || recorder.busy}
        done={done}
        title={t('recorder.discardTitle')}
        text={t('recorder.discardText')}
        onDiscard={() => setDone(true)}
      />
    </Screen>
  );
}

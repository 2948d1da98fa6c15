import { LIMITS } from '@cardlark/protocol';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, ProgressBar, Stack, Text } from '../../../components/ui';
import { size } from '../../../theme';
import { CardPicture } from '../../common/components/CardPicture';
import { DeniedBanner } from '../../common/components/PermissionBanners';
import { usePermission } from '../../common/hooks/usePermission';
import { usePlay } from '../../common/hooks/usePlay';
import type { Recorder } from '../hooks/useRecorder';
import { RecordButton } from './RecordButton';

interface SoundRecorderProps {
  image: string | undefined;
  /** The path of the latest take. */
  take: string | null;
  recorder: Recorder;
}

export function SoundRecorder({ image, take, recorder }: SoundRecorderProps): ReactNode {
  const { t } = useTranslation();
  const play = usePlay();
  const { granted, ask } = usePermission('microphone');
  const { progress } = recorder;
  // Asked now, because the system's question would interrupt the hold.
  useEffect(() => void ask(), [ask]);

  return (
    <>
      <Stack centred>
        <CardPicture
          hash={image}
          width={useWindowDimensions().height < size.tallScreen ? 110 : 220}
        />
        <Text role="heading" variant="title" centred>
          {t('recorder.title')}
        </Text>
      </Stack>
      {granted === false && <DeniedBanner text={t('recorder.denied')} />}
      {granted && (
        <Stack>
          <RecordButton
            title={
              progress
                ? t('recorder.recording')
                : take
                  ? t('recorder.holdAgain')
                  : t('recorder.hold')
            }
            recorder={recorder}
          />
          {progress && (
            <Stack gap="sm">
              <ProgressBar label={t('recorder.level')} share={progress.level} />
              <Text colour="secondary" centred>
                {t('recorder.secondsLeft', {
                  count: Math.ceil((LIMITS.soundMs - progress.ms) / 1000),
                })}
              </Text>
            </Stack>
          )}
          {recorder.tooShort && <Banner text={t('recorder.tooShort')} />}
          {recorder.failure && !progress && <Banner tone="danger" text={recorder.failure} />}
          {take && !recorder.busy && (
            <Button
              variant="outline"
              icon="play"
              title={t('card.play')}
              onPress={() => play(take)}
            />
          )}
          <Button
            variant="plain"
            size="compact"
            icon={progress ? 'stop' : undefined}
            title={progress ? t('recorder.stop') : t('recorder.start')}
            onPress={recorder.toggle}
          />
        </Stack>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, EmptyState, Stack, Text } from '../../../components/ui';
import type { Draft } from '../../../sync/types';
import { useCramped } from '../../../theme';
import { Picture } from '../../common/components/CardPicture';
import { useChild, useMediaPath } from '../../common/hooks/useChild';
import { useSubmit } from '../../common/hooks/useSubmit';
import { PhotoChooser } from '../components/PhotoChooser';
import { usePhotos } from '../hooks/usePhotos';
import { useGoToStep, WizardStep } from './WizardStep';

/** The Photo and Crop steps. A new photo goes straight to the cropper, which saves a tap. */
export function PictureSteps({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const photos = usePhotos();
  const goTo = useGoToStep();
  const cramped = useCramped();
  const shown = useMediaPath(draft.image) ?? draft.photo;

  const crop = useSubmit(async (photo: string | null) => {
    const square = photo && (await photos.crop(photo));
    if (!square) return;
    await child.draft.attach('image', square);
    child.draft.update({ step: 'record' });
  });

  function takeUp(photo: string): void {
    child.draft.update({ step: 'crop', photo, image: null });
    crop.submit(photo);
  }

  const picking = draft.step === 'photo';
  const canGoOn = picking ? draft.photo !== null : draft.image !== null;
  return (
    <WizardStep
      step={draft.step}
      footer={
        canGoOn && (
          <Button
            title={t('common.next')}
            disabled={crop.busy}
            onPress={() => goTo(picking ? 'crop' : 'record')}
          />
        )
      }
    >
      <Stack centred style={styles.stage}>
        {shown ? (
          <Picture path={shown} width={260} />
        ) : (
          <EmptyState
            icon="camera"
            title={t('photo.title')}
            text={cramped ? undefined : t('photo.hint')}
          />
        )}
        {!picking && (
          <Text colour="secondary" centred>
            {t('photo.cropHint')}
          </Text>
        )}
      </Stack>
      {picking ? (
        <PhotoChooser onPicked={takeUp} />
      ) : (
        <>
          {crop.failure && <Banner tone="danger" text={crop.failure} />}
          <Button
            variant={draft.image ? 'outline' : 'primary'}
            icon="crop"
            title={draft.image ? t('photo.cropAgain') : t('photo.cropTitle')}
            busy={crop.busy}
            onPress={() => crop.submit(draft.photo)}
          />
        </>
      )}
    </WizardStep>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1 } });

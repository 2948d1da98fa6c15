import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../../../components/ui';
import type { PhotoSource } from '../../../platform/photos';
import { DeniedBanner } from '../../common/components/PermissionBanners';
import { usePermission } from '../../common/hooks/usePermission';
import { useSubmit } from '../../common/hooks/useSubmit';
import { usePhotos } from '../hooks/usePhotos';

/** `onPicked` gets the scratch path of the photo, not yet cropped. */
export function PhotoChooser({ onPicked }: { onPicked: (photo: string) => unknown }): ReactNode {
  const { t } = useTranslation();
  const photos = usePhotos();
  const camera = usePermission('camera');
  const [cancelled, setCancelled] = useState(false);

  const { submit, busy, failure } = useSubmit(async (source: PhotoSource) => {
    setCancelled(false);
    if (source === 'camera' && !(await camera.ask())) return;
    const photo = await photos.pick(source);
    if (photo) await onPicked(photo);
    else setCancelled(true);
  });

  return (
    <Stack>
      {camera.granted === false && <DeniedBanner text={t('photo.cameraDenied')} />}
      {cancelled && <Banner tone="info" text={t('photo.cancelled')} />}
      {failure && <Banner tone="danger" text={failure} />}
      <Button
        icon="camera"
        title={t('photo.take')}
        disabled={busy}
        onPress={() => submit('camera')}
      />
      <Button
        variant="outline"
        icon="photo"
        title={t('photo.choose')}
        disabled={busy}
        onPress={() => submit('library')}
      />
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { coverToasts } from '../../../components/ui';
import type { PhotoSource } from '../../../platform/photos';
import { useApp } from '../../common/hooks/useApp';
import { useChild } from '../../common/hooks/useChild';

/** Each resolves with a scratch path, or with null if the user cancels. */
interface PhotoTools {
  pick(source: PhotoSource): Promise<string | null>;
  crop(photo: string): Promise<string | null>;
}

export function usePhotos(): PhotoTools {
  const { t } = useTranslation();
  const { photos } = useApp().platform;
  const { media } = useChild();
  const texts = {
    title: t('photo.cropTitle'),
    choose: t('photo.cropChoose'),
    cancel: t('common.cancel'),
  };

  async function intoScratch(make: (path: string) => Promise<boolean>): Promise<string | null> {
    const path = media.scratchPath('image');
    return (await make(path).finally(coverToasts())) ? path : null;
  }

  return {
    pick: (source) => intoScratch((path) => photos.pick(source, path)),
    crop: (photo) => intoScratch((path) => photos.crop(photo, path, texts)),
  };
}

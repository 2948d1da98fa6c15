import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, showToast, Stack } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { CardPicture } from '../../common/components/CardPicture';
import { GoneScreen } from '../../common/components/GoneScreen';
import { useApp } from '../../common/hooks/useApp';
import { useCard, useChild } from '../../common/hooks/useChild';
import { PhotoChooser } from '../components/PhotoChooser';
import { usePhotos } from '../hooks/usePhotos';

export function ReplacePhotoScreen({ navigation, route }: ScreenProps<'ReplacePhoto'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useApp().platform;
  const { cards } = useChild();
  const { cardId } = route.params;
  const card = useCard(cardId);
  const photos = usePhotos();

  async function replaceWith(photo: string): Promise<void> {
    const square = await photos.crop(photo).finally(() => files.remove(photo));
    if (!square) return showToast({ tone: 'info', text: t('photo.cropCancelled') });
    await cards.replaceMedia(cardId, 'image', square);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!card) return <GoneScreen kind="card" />;
  return (
    <Screen header={<Header title={t('card.replacePhoto')} />}>
      <Stack centred>
        <CardPicture hash={card.image} width={220} />
      </Stack>
      <PhotoChooser onPicked={replaceWith} />
    </Screen>
  );
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type DimensionValue } from 'react-native';
import { Described, Icon } from '../../../components/ui';
import { radius, size, themedStyles } from '../../../theme';
import { useApp } from '../hooks/useApp';
import { useMediaPath } from '../hooks/useChild';

interface PictureProps {
  width?: DimensionValue;
  small?: boolean;
}

function OnItsWay(): ReactNode {
  return (
    <Described text={useTranslation().t('card.pictureComing')}>
      <Icon name="coming" tone="neutral" size={size.smallIcon} />
    </Described>
  );
}

/** A square picture from the app's files. With no path, it shows that the picture is on its way. */
export function Picture({
  path,
  width = '100%',
  small,
}: PictureProps & { path: string | null }): ReactNode {
  const { files } = useApp().platform;
  const styles = useStyles();
  return (
    <View style={[styles.frame, small && styles.small, { width }]}>
      {path ? (
        <Image
          aria-hidden
          source={{ uri: files.uri(path) }}
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      ) : (
        <OnItsWay />
      )}
    </View>
  );
}

export const CardPicture = memo(function CardPicture({
  hash,
  ...props
}: PictureProps & { hash: string | undefined }): ReactNode {
  return <Picture path={useMediaPath(hash)} {...props} />;
});

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    aspectRatio: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
  small: { borderRadius: radius.badge },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Direction } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { CardPicture } from '../../common/components/CardPicture';
import { useSceneCards } from '../hooks/useSceneCards';

interface MosaicProps {
  sceneId: string;
  columns?: number;
  rows?: number;
  /** A thumbnail for a row. */
  small?: boolean;
}

/** A scene's first pictures, laid out as on the child's device. */
export const Mosaic = memo(function Mosaic({
  sceneId,
  columns = 2,
  rows = 2,
  small,
}: MosaicProps): ReactNode {
  const styles = useStyles();
  const images = useSceneCards(sceneId, (cards) =>
    cards.slice(0, columns * rows).map(({ image }) => image)
  );
  const gap = small ? 2 : space.xs + 2;
  return (
    <Direction way="ltr" aria-hidden style={[{ gap }, small && styles.thumbnail]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {Array.from({ length: columns }, (_, column) => {
            const image = images[row * columns + column];
            return (
              <View key={column} style={[styles.place, small && styles.smallPlace]}>
                {image && <CardPicture hash={image} small={small} />}
              </View>
            );
          })}
        </View>
      ))}
    </Direction>
  );
});

const useStyles = themedStyles(({ tones }) => ({
  thumbnail: { width: 56 },
  row: { flexDirection: 'row' },
  place: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
  smallPlace: { borderRadius: radius.badge },
}));

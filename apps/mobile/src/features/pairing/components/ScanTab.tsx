import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import type { QrViewProps } from '../../../platform/qrView';
import { radius, themedStyles } from '../../../theme';
import { useApp } from '../../common/hooks/useApp';

const SIDE = 320;

export function ScanTab({
  live,
  status,
  ...view
}: QrViewProps & { live: boolean; status: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { QrView } = useApp().platform;
  const styles = useStyles();
  return (
    <>
      <View style={styles.camera}>
        {live && <QrView {...view} />}
        <View style={styles.target} />
      </View>
      {status}
      <Text colour="secondary" centred>
        {t('pairing.scanHint')}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  camera: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIDE,
    // A phone works the height out before it limits the width.
    maxHeight: SIDE,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: tones.neutral.tint,
  },
  target: {
    position: 'absolute',
    inset: '14%',
    borderWidth: 3,
    borderColor: colours.primary,
    borderRadius: radius.card,
  },
}));

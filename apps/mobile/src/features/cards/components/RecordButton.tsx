import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import type { Recorder } from '../hooks/useRecorder';

const DIAMETER = 96;
/** A thumb drifts while its owner speaks. */
const DRIFT = 400;
/** Scrolling must not take the touch. Pressable reads the second prop, though its types omit it. */
const KEEP_THE_TOUCH = { cancelable: false, blockNativeResponder: true };

export function RecordButton({
  title,
  recorder: { progress, start, stop, toggle },
}: {
  title: string;
  recorder: Recorder;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      onPressIn={start}
      onPressOut={stop}
      // Without this, the web renderer reports nothing at all of a very quick tap.
      onPress={stop}
      {...KEEP_THE_TOUCH}
      pressRetentionOffset={DRIFT}
      // A screen reader cannot hold a button down, so there it starts and stops with a tap.
      accessibilityActions={[
        { name: 'activate', label: progress ? t('recorder.stop') : t('recorder.start') },
      ]}
      onAccessibilityAction={toggle}
      onAccessibilityTap={toggle}
      style={styles.button}
    >
      <View style={[styles.halo, progress && styles.liveHalo]}>
        <Stack centred style={[styles.disc, progress && styles.live]}>
          <Icon name="mic" colour="onFill" size={40} />
        </Stack>
      </View>
      <Text variant="strong" centred>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  halo: { padding: space.sm, borderRadius: radius.round, backgroundColor: tones.brand.tint },
  liveHalo: { backgroundColor: tones.warning.tint },
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  live: { backgroundColor: colours.accent },
}));

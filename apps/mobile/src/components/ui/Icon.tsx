import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size as sizes, useTheme, type Colour, type Tone } from '../../theme';
import { useRightToLeft } from './Direction';
import { ICONS, type IconName } from './icons';

const POINTING: readonly IconName[] = ['back', 'forward', 'undo', 'send'];

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  tone?: Tone;
}

export function Icon({
  name,
  size = sizes.icon,
  colour = 'secondary',
  tone,
}: IconProps): ReactNode {
  const { colours, tones } = useTheme();
  const mirrored = useRightToLeft() && POINTING.includes(name);
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={mirrored && styles.mirrored}>
      <Glyph size={size} color={tone ? tones[tone].ink : colours[colour]} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconTile({
  name,
  tone = 'brand',
  size = sizes.touch,
}: Omit<IconProps, 'colour'>): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={name} tone={tone} size={Math.max(16, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});

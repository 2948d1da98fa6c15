import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type Colour, type Tone } from '../../theme';
import { useTextStart } from './Direction';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  /** For text on that tone's tint. It takes the place of `colour`. */
  tone?: Tone;
  centred?: boolean;
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });

export function Text({
  variant = 'body',
  colour = 'text',
  tone,
  centred,
  style,
  ...props
}: TextProps): ReactNode {
  const { colours, tones } = useTheme();
  const start = useTextStart();
  const color = tone ? tones[tone].ink : colours[colour];
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color, textAlign: centred ? 'center' : start },
        style,
      ]}
    />
  );
}

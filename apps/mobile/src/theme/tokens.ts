import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, control: 12, card: 16, sheet: 20, round: 999 } as const;
export const size = {
  touch: 44,
  control: 52,
  icon: 24,
  smallIcon: 18,
  column: 560,
  tallScreen: 760,
} as const;
export const timing = { quick: 150, normal: 250 } as const;

function type(
  weight: 'Regular' | 'Medium' | 'SemiBold' | 'Bold',
  fontSize: number,
  lineHeight: number
): TextStyle {
  return { fontFamily: `AtkinsonHyperlegibleNext-${weight}`, fontSize, lineHeight };
}

export const typography = {
  display: type('Bold', 28, 36),
  title: type('SemiBold', 20, 28),
  heading: type('SemiBold', 18, 26),
  strong: type('SemiBold', 16, 24),
  body: type('Regular', 16, 24),
  small: type('Regular', 14, 20),
  label: type('Medium', 14, 18),
  caption: type('Medium', 12, 16),
};

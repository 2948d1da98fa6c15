export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'info';

const light = {
  canvas: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#64748B',
  text: '#0F172A',
  secondary: '#475569',
  hint: '#64748B',
  primary: '#0F766E',
  accent: '#C2410C',
  danger: '#B91C1C',
  /** On `primary`, `accent` and `danger`. */
  onFill: '#FFFFFF',
  backdrop: '#00000080',
};

export type Colour = keyof typeof light;

export interface Theme {
  readonly dark: boolean;
  readonly colours: Record<Colour, string>;
  readonly tones: Record<Tone, { readonly ink: string; readonly tint: string }>;
  readonly shadows: Record<'card' | 'raised', string>;
}

export const lightTheme: Theme = {
  dark: false,
  colours: light,
  tones: {
    neutral: { ink: '#475569', tint: '#F1F5F9' },
    brand: { ink: '#0F766E', tint: '#CCFBF1' },
    success: { ink: '#15803D', tint: '#DCFCE7' },
    warning: { ink: '#92400E', tint: '#FEF3C7' },
    danger: { ink: '#B91C1C', tint: '#FEE2E2' },
    info: { ink: '#1D4ED8', tint: '#DBEAFE' },
  },
  shadows: { card: '0 2px 8px #0F172A14', raised: '0 8px 24px #0F172A1F' },
};

export const darkTheme: Theme = {
  dark: true,
  colours: {
    canvas: '#0F172A',
    surface: '#1E293B',
    border: '#334155',
    outline: '#94A3B8',
    text: '#F8FAFC',
    secondary: '#CBD5E1',
    hint: '#94A3B8',
    primary: '#14B8A6',
    accent: '#FB923C',
    danger: '#FCA5A5',
    onFill: '#0F172A',
    backdrop: '#000000A6',
  },
  tones: {
    neutral: { ink: '#CBD5E1', tint: '#273449' },
    brand: { ink: '#5EEAD4', tint: '#113B3B' },
    success: { ink: '#86EFAC', tint: '#143524' },
    warning: { ink: '#FCD34D', tint: '#3B2C10' },
    danger: { ink: '#FCA5A5', tint: '#451A1A' },
    info: { ink: '#93C5FD', tint: '#172C54' },
  },
  shadows: { card: '0 2px 8px #00000040', raised: '0 8px 24px #00000066' },
};

/** The logo looks the same in light and dark. */
export const logoColours = { teal: '#0F766E', orange: '#F97316', paper: '#FFFFFF' } as const;

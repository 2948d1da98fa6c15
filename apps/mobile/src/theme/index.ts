export { logoColours, type Colour, type Tone } from './palettes';
export * from './tokens';
export * from './useCramped';
export * from './useTheme';

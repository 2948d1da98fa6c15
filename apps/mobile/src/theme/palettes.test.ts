import { darkTheme, lightTheme } from './palettes';

function luminance(colour) {
  const [r, g, b] = [1, 3, 5].map(
    (at) => ((parseInt(colour.slice(at, at + 2), 16) / 255 + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each([lightTheme, darkTheme])(
  'text has a contrast of 4.5 (dark: $dark)',
  ({ colours: c, tones }) => {
    const pairs = [
      ...[c.text, c.secondary, c.hint, c.primary, c.accent, c.danger].flatMap((ink) => [
        [ink, c.canvas],
        [ink, c.surface],
      ]),
      ...[c.primary, c.accent, c.danger].map((fill) => [c.onFill, fill]),
      ...Object.values(tones).flatMap(({ ink, tint }) => [
        [ink, tint],
        [c.text, tint],
      ]),
    ];
    const weak = pairs.filter(
      (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance)) < 4.5
    );
    expect(weak).toEqual([]);
  }
);

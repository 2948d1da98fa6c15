import { Dimensions } from 'react-native';

/** Does what a phone's text-size setting does, which the web renderer knows nothing of. */
export function scaleText(scale: number): void {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
  const report = (): void => {
    Dimensions.get('window').fontScale = scale;
  };
  Dimensions.addEventListener('change', report);
  report();
}

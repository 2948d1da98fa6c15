import { asciiDigits } from './digits';

test.each(['4821', '٤٨٢١', '۴۸۲۱', '४८२१', '４８２１', '𝟜𝟠𝟚𝟙', ' 48-21\n', 'code: 4 8 2 1'])(
  '%j is 4821',
  (typed) => {
    expect(asciiDigits(typed)).toBe('4821');
  }
);

import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { logoColours } from '../../../theme';

const { teal, orange, paper } = logoColours;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={teal} />
      <Path
        fill={paper}
        d="M29 15H71A12 12 0 0 1 83 27V73A12 12 0 0 1 71 85H29A12 12 0 0 1 17 73V27A12 12 0 0 1 29 15Z"
      />
      <Path fill={orange} d="M57 34L67 31.5L61.5 37.5L68 40L58 43Z" />
      <Path
        fill={teal}
        d="M39 24C44 27 48 27.5 52 28C58 28.8 61 33 61 38C61 42 63 45 63 50C63 59 56 65 47 65C38 65 32 60 28.5 54L22.5 42C28 45 33 46.5 36.5 45.5C40 44.5 41 41 41.5 36C39 35 37 33 36 30.5C38 31.2 40.5 31.4 42.5 31C40.6 29 39.4 26.8 39 24Z"
      />
      <Path
        fill={orange}
        d="M34.5 50.5C41 51.5 44 46.5 49 46.5C53 46.5 55 49 55 52C55 56 51.5 58.5 47 58.5C41.5 58.5 37 55.5 34.5 50.5Z"
      />
      <Path fill={paper} d="M51.5 36A2 2 0 1 1 55.5 36A2 2 0 1 1 51.5 36Z" />
      <Path
        stroke={orange}
        strokeWidth={2.4}
        strokeLinecap="round"
        d="M70.5 28L73.5 25M72.5 35L77 34.3M72.5 42L76 43.8"
      />
      <Path stroke={teal} strokeWidth={5} strokeLinecap="round" d="M36 74.5H64" />
    </Svg>
  );
}

export interface Haptics {
  play(feel: 'tick' | 'success' | 'warning'): void;
}

export type RadioState = 'on' | 'off' | 'denied' | 'locationOff' | 'unsupported';

export interface Radio {
  state(): Promise<RadioState>;
}

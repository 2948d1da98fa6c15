/** The phone has no event for a change of language: ask again on each return to the foreground. */
export interface Locale {
  bestLanguage<Tag extends string>(supported: readonly Tag[]): Tag | undefined;
  uses24HourClock(): boolean;
  /** Tells the system which way to lay out its own views. */
  setRightToLeft(rightToLeft: boolean): void;
  openLanguageSettings(): Promise<void>;
}

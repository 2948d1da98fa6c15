/** The phone has no event for a change of language: ask again on each return to the foreground. */
export interface Locale {
  bestLanguage<Tag extends string>(supported: readonly Tag[]): Tag | undefined;
  uses24HourClock(): boolean;
  openLanguageSettings(): Promise<void>;
}

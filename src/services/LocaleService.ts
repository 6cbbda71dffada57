export interface LocaleService {
  /** BCP 47 tags, the most preferred first. */
  getLocales(): string[];
  uses24HourClock(): boolean;
}

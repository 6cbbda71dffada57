import type { Boundary, Status } from '../schedule/types';

/**
 * The document that widgets, voice, the watch and the menu bar draw from.
 * Instants are epoch seconds, and colors are `#RRGGBB`. Native code formats
 * times itself, so they follow the device's zone while the app is closed.
 */
export type Snapshot = {
  formatVersion: 1;
  generatedAt: number;
  /** From this instant on, a reader shows `labels.expired` and no status. */
  expiresAt: number;
  /** A BCP 47 tag. */
  locale: string;
  use24h: boolean;
  mode: 'light' | 'dark' | 'system';
  colors: { light: SnapshotColors; dark: SnapshotColors };
  labels: SnapshotLabels;
  /** Status words and holiday names, indexed by `labelIndex`. */
  statusLabels: string[];
  pinnedExchangeId: string;
  favoriteExchangeIds: string[];
  markets: SnapshotMarket[];
};

export type SnapshotMarket = {
  id: string;
  code: string;
  name: string;
  city: string;
  /** The country's flag as an emoji. */
  flag: string;
  /** Contiguous: each ends at the next one's `start`, the last at `expiresAt`. */
  intervals: SnapshotInterval[];
};

export type SnapshotInterval = {
  start: number;
  status: Status;
  labelIndex: number;
  /** The countdown's target, never before the end of the interval. */
  target: number;
  targetKind: Boundary;
  /** The bounds of the progress bar; absent when `status` is `closed`. */
  progressStart?: number;
  progressEnd?: number;
};

export type SnapshotColors = Record<
  | 'background'
  | 'backgroundGradientStart'
  | 'surface'
  | 'border'
  | 'accent'
  | 'textPrimary'
  | 'textSecondary'
  | Status,
  string
>;

/** Translated text. A reader replaces each `{name}` placeholder. */
export type SnapshotLabels = {
  /** "Markets" */
  markets: string;
  /** "Open Bellhour to update" */
  expired: string;
  /** "Closes in" */
  countdownTitles: Record<Boundary, string>;
  /** "Closes {time}" */
  targetTimes: Record<Boundary, string>;
  /** "{days}d {hours}h" */
  daysAndHours: string;
  /** "{open} of {total} open" */
  openCount: string;
  /** "Open now: {markets}." */
  voiceOpenMarkets: string;
  /** "No markets are open. Next is {market}. {targetTime}." */
  voiceNoneOpen: string;
  /** "{market}: {status}. {targetTime}." */
  voiceMarket: string;
  /** ", " */
  listSeparator: string;
};

/** One countdown on the lock screen. Instants are epoch seconds. */
export type LiveCountdown = {
  exchangeId: string;
  code: string;
  flag: string;
  /** "NYSE is open" */
  title: string;
  /** "Closes 21:00" */
  subtitle: string;
  /** Replaces `title` and the timer from `target` on: "NYSE closed at 21:00". */
  staleTitle: string;
  progressStart: number;
  target: number;
  statusColor: string;
  /** The theme's dark palette: the lock screen and Dynamic Island are dark. */
  colors: SnapshotColors;
};

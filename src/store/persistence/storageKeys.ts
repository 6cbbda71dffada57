export const STATE_KEY = 'state';
export const BUNDLE_KEY = 'bundle';

/** Followed by the epoch milliseconds at which the state was set aside. */
export const UNREADABLE_STATE_KEY_PREFIX = 'unreadableState.';

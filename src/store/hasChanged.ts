import type { RootState } from './types';

/** A listener predicate that holds when any selector returns a new value. */
export function hasChanged(
  ...selectors: ((state: RootState) => unknown)[]
): (action: unknown, state: RootState, previousState: RootState) => boolean {
  return (_action, state, previousState) =>
    selectors.some(select => select(state) !== select(previousState));
}

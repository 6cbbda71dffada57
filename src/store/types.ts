import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { SerialQueue } from './createSerialQueue';
import type { rootReducer } from './rootReducer';
import type { PublishedSurfaces } from './surfaces/types';

export type RootState = ReturnType<typeof rootReducer>;

export type ThunkExtra = {
  services: Services;
  /** Each keeps the runs of one job from interleaving. */
  queues: Record<
    'notifications' | 'billing' | 'sync' | 'surfaces',
    SerialQueue
  >;
  published: PublishedSurfaces;
};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;

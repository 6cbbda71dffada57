import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduleBundle } from '../../api/types';
import { builtInBundle } from '../../domain/schedule/builtInBundle';

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState: { downloadedBundle: null as ScheduleBundle | null },
  reducers: {
    bundleDownloaded: (_state, action: PayloadAction<ScheduleBundle>) => ({
      downloadedBundle: action.payload,
    }),
  },
  selectors: {
    /** The built-in bundle wins once an app update has made it the newer one. */
    selectBundle: ({ downloadedBundle }): ScheduleBundle =>
      downloadedBundle && downloadedBundle.version > builtInBundle.version
        ? downloadedBundle
        : builtInBundle,
  },
});

export const { bundleDownloaded } = scheduleSlice.actions;
export const { selectBundle } = scheduleSlice.selectors;

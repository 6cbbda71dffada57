import type { ScheduleBundle } from '../../api/types';
import bundleJson from '../../assets/schedule-bundle.json';

/** Validated by the test suite, which keeps validation off the launch path. */
export const builtInBundle = bundleJson as ScheduleBundle;

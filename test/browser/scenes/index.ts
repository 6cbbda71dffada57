import { accountScenes } from './accountScenes';
import { alarmScenes } from './alarmScenes';
import { marketScenes } from './marketScenes';
import { proScenes } from './proScenes';
import { scheduleScenes } from './scheduleScenes';

const TRANSITION_MS = 600;

/** Every state of every screen, by name. Each puts a `Preview` into that state. */
export const scenes = {
  ...marketScenes,
  ...alarmScenes,
  ...scheduleScenes,
  ...proScenes,
  ...accountScenes,
};

export async function showScene(preview, name) {
  await scenes[name](preview);
  await preview.page.waitForTimeout(TRANSITION_MS);
}

import { test } from '../browser/previewTest';
import { scenes, showScene } from '../browser/scenes';

for (const name of Object.keys(scenes)) {
  test(name, async ({ preview, page }, { project }) => {
    await showScene(preview, name);
    await page.screenshot({
      path: `build/screenshots/${project.name}/${name}.png`,
    });
  });
}

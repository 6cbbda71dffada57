import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './previewTest';
import { scenes, showScene } from './scenes';

for (const name of Object.keys(scenes)) {
  test(`${name} has no serious accessibility violation`, async ({
    preview,
    page,
  }) => {
    await showScene(preview, name);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(
      seriousViolations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      ),
    ).toEqual([]);
  });
}

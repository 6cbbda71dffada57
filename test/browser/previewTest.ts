import { expect, test as base } from '@playwright/test';
import { Preview } from './Preview';

/** A test with a `preview`. It fails if the page logs or throws an error. */
export const test = base.extend({
  /** URL parameters that a Playwright project sets for all of its tests. */
  deviceParameters: [{}, { option: true }],

  preview: async ({ page, deviceParameters }, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    const preview = new Preview(page, deviceParameters);
    await provideFixture(preview);
    expect(
      errors.filter(error => !preview.expectedErrorPattern?.test(error)),
    ).toEqual([]);
  },
});

import { createLocalizer } from '../../src/i18n/createLocalizer';
import { resolveLocale } from '../../src/i18n/languages';
import { createDraft } from '../fixtures';

/** Wednesday 27 January 2027, with London and New York both open. */
const DEFAULT_PARAMETERS = {
  now: '2027-01-27T14:47:18Z',
  timeZone: 'Europe/London',
  locale: 'en-GB',
  permission: 'granted',
  server: 'fake',
};

/** Drives the browser preview. Controls are found by their translated label. */
export class Preview {
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern = undefined;

  constructor(page, deviceParameters = {}) {
    this.page = page;
    this.deviceParameters = { ...DEFAULT_PARAMETERS, ...deviceParameters };
    const locale = resolveLocale(null, [this.deviceParameters.locale]);
    this.localizer = createLocalizer({
      ...locale,
      use24h: true,
      timeZone: 'UTC',
    });
    this.t = this.localizer.t;
  }

  /** `path` is a deep link without its scheme. Stored data survives a second call. */
  async open(path = 'markets', parameters = {}) {
    const query = new URLSearchParams({
      ...this.deviceParameters,
      link: `bellhour://${path}`,
      ...parameters,
    });
    await this.page.goto(`/?${query}`);
    await this.page.waitForFunction(
      tier => {
        const { notifications, entitlement } = window.preview.store.getState();
        return notifications.permissions && entitlement.tier === tier;
      },
      query.get('tier') ?? 'free',
    );
  }

  /** Opens a deep link in the running app, as a tap on a widget would. */
  followLink(path) {
    return this.page.evaluate(
      url => window.preview.fakes.links.openUrl(url),
      `bellhour://${path}`,
    );
  }

  /** The last match, because a sheet comes after the screen that it covers. */
  getControl(role, name) {
    return this.page.getByRole(role, { name }).last();
  }

  press(role, key, values = {}) {
    return this.getControl(role, this.t(key, values)).click();
  }

  /** Dispatches a thunk from `src/store/userData/edits.ts`. */
  edit(name, ...values) {
    return this.page.evaluate(
      ([thunkName, thunkValues]) =>
        window.preview.store.dispatch(
          window.preview.edits[thunkName](...thunkValues),
        ),
      [name, values],
    );
  }

  /** Each of `overrides` changes "NYSE, 5 minutes before the open, Monday to Friday". */
  async addAlarms(...overrides) {
    for (const override of overrides) {
      await this.edit('createAlarm', createDraft(override));
    }
  }

  /** Lets time pass to `isoTime`, and returns what has been delivered so far. */
  advanceTo(isoTime) {
    return this.page.evaluate(nowMs => {
      window.preview.fakes.notifications.advanceTo(nowMs);
      return window.preview.fakes.notifications.delivered;
    }, Date.parse(isoTime));
  }

  /** Drags the alarm whose label matches `name` to the left. */
  async swipeAlarm(name) {
    const { x, y, width, height } = await this.getControl(
      'button',
      name,
    ).boundingBox();
    await this.page.mouse.move(x + width - 10, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }
}

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import {
  press,
  renderApp,
  waitForSheetDismissal,
} from '../../../test/renderApp';
import { builtInBundle } from '../../domain/schedule/builtInBundle';
import { selectLocalizer } from '../../store/selectors';

function openSettings(options = {}) {
  return renderApp(createTestDevice(options), 'bellhour://settings');
}

function getLockedThemeCount() {
  return screen.queryAllByRole('radio', { name: /needs Pro$/ }).length;
}

describe('appearance', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a theme applies at once', async () => {
    await openSettings();
    await press('radio', 'Dark');

    await press('radio', 'Ocean');

    expect(screen.getByRole('button', { name: 'Upgrade' })).toHaveStyle({
      backgroundColor: '#58B0FF',
    });
  });

  test('a locked theme opens the paywall', async () => {
    await openSettings();

    await press('radio', 'Forest, needs Pro');

    expect(screen.getByText('That theme comes with Pro.')).toBeVisible();
  });

  test('a locked theme is not stored', async () => {
    const { store } = await openSettings();

    await press('radio', 'Forest, needs Pro');

    expect(store.getState().userData.settings).toEqual({});
  });

  test.each([
    ['Light', 'dark-content'],
    ['Dark', 'light-content'],
  ])(
    '%s mode gives Android’s status bar %s',
    async (modeName, expectedStyle) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      await openSettings();

      await press('radio', modeName);

      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
        expectedStyle,
      );
    },
  );

  test('the mode reaches the system, which draws iOS’s status bar', async () => {
    const { services } = await openSettings();

    await press('radio', 'Light');

    expect(services.appearance.mode).toBe('light');
  });

  test('turning the 24-hour clock off changes the times shown', async () => {
    await openSettings();

    await press('switch', '24-hour clock');

    expect(screen.getByText(/^At 6:00\spm, before/)).toBeVisible();
  });
});

describe('language', () => {
  test('a choice overrides the device’s language', async () => {
    const { store } = await openSettings();

    await press('button', 'Language, English');
    await press('radio', 'Deutsch');

    expect(selectLocalizer(store.getState()).language).toBe('de');
  });

  test('Device language removes the override', async () => {
    const { store } = await openSettings();
    await press('button', 'Language, English');
    fireEvent.press(screen.getByLabelText('English'));
    await waitForSheetDismissal();

    await press('button', 'Language, English');
    await press('radio', 'Device language, English');

    expect(store.getState().userData.settings.locale.value).toBeNull();
  });
});

describe('purchases', () => {
  test('Restore unlocks every theme for a lifetime buyer who reinstalled', async () => {
    const { services } = await openSettings();
    services.billing.entitlement = { tier: 'pro', source: 'lifetime' };
    expect(getLockedThemeCount()).toBe(6);

    await press('button', 'Restore purchases');

    expect(screen.getByText('Lifetime plan')).toBeVisible();
    expect(getLockedThemeCount()).toBe(0);
  });

  test.each([
    ['2028-01-12T15:00:00.000Z', 'Paid through 12 January 2028'],
    ['2027-01-10T15:00:00.000Z', 'Everything is unlocked'],
  ])('an expiry of %s reads "%s"', async (expiresAt, expectedText) => {
    const device = createTestDevice();
    device.services.billing.entitlement = {
      tier: 'pro',
      source: 'yearly',
      expiresAt,
    };

    await renderApp(device, 'bellhour://settings');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('Manage subscription opens the store’s page', async () => {
    const { services } = await openSettings({ tier: 'pro' });

    await press('button', 'Manage subscription');

    expect(services.billing.subscriptionPageOpenCount).toBe(1);
  });

  test('a store page that does not open is reported', async () => {
    const { services } = await openSettings({ tier: 'pro' });
    services.billing.outcome = 'unreachable';

    await press('button', 'Manage subscription');

    expect(screen.getByText(/^Couldn’t open the store/)).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('an update shows the new schedule version', async () => {
    const { services } = await openSettings();
    services.backend.bundleJson = JSON.stringify({
      ...builtInBundle,
      version: 9000,
      generatedAt: '2027-01-11T09:00:00.000Z',
    });

    await press('button', /^Check for schedule updates/);

    expect(screen.getByText('Schedule 9000 · 11 January 2027')).toBeVisible();
  });

  test('an update without a connection is reported', async () => {
    const { services } = await openSettings();
    services.connectivity.isOnline = false;

    await press('button', /^Check for schedule updates/);

    expect(screen.getByText(/^Couldn’t update the schedule/)).toBeOnTheScreen();
  });

  test('the app’s version is shown', async () => {
    const device = createTestDevice();
    device.services.appVersion = '2.3.4';

    await renderApp(device, 'bellhour://settings');

    expect(screen.getByText('2.3.4')).toBeVisible();
  });

  test.each([
    ['Privacy', /The address itself is not stored/],
    ['Terms of use', /renew automatically/],
  ])('%s opens its screen', async (rowName, expectedText) => {
    await openSettings();

    await press('button', rowName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

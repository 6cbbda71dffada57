import type { NotificationPermissions } from '../../src/services/NotificationService';
import type { FakeServices } from '../fakes/createFakeServices';
import { BILLING_OUTCOMES } from '../fakes/FakeBillingService';

/** One property of the fake device, set by the panel or by the URL parameter `name`. */
export type Control = {
  name: string;
  label: string;
  options: readonly string[];
  getValue(): string;
  setValue(value: string): void;
};

export function createControls({
  billing,
  clock,
  connectivity,
  notifications,
}: FakeServices): Control[] {
  return [
    {
      name: 'timeZone',
      label: 'Time zone',
      options: [
        ...new Set([
          clock.getTimeZone(),
          ...Intl.supportedValuesOf('timeZone'),
        ]),
      ],
      getValue: () => clock.getTimeZone(),
      setValue: value => clock.setTimeZone(value),
    },
    {
      name: 'tier',
      label: 'Store account',
      options: ['free', 'pro'],
      getValue: () => billing.tier,
      setValue: value => billing.setTier(value === 'pro' ? 'pro' : 'free'),
    },
    {
      name: 'billing',
      label: 'Billing outcome',
      options: BILLING_OUTCOMES,
      getValue: () => billing.outcome,
      setValue(value) {
        billing.outcome = value as typeof billing.outcome;
      },
    },
    {
      name: 'permission',
      label: 'Notifications',
      options: ['undetermined', 'granted', 'denied'],
      getValue: () => notifications.permissions.status,
      setValue(value) {
        notifications.permissions.status =
          value as NotificationPermissions['status'];
      },
    },
    {
      name: 'exactAlarms',
      label: 'Exact alarms',
      options: ['granted', 'denied'],
      getValue: () =>
        notifications.permissions.canScheduleExactly ? 'granted' : 'denied',
      setValue(value) {
        notifications.permissions.canScheduleExactly = value === 'granted';
      },
    },
    {
      name: 'connectivity',
      label: 'Connectivity',
      options: ['online', 'offline'],
      getValue: () => (connectivity.isOnline ? 'online' : 'offline'),
      setValue: value => connectivity.setOnline(value === 'online'),
    },
  ];
}

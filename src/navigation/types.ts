import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AlarmDraft } from '../domain/alarms/types';

export type PaywallReason =
  'upgrade' | 'alarmLimit' | 'theme' | 'digest' | 'sync' | 'liveCountdown';

export type DetailSheetId = 'futures' | 'overlaps' | 'funding';

export type TabParams = {
  Markets: { openNow?: boolean } | undefined;
  Alarms: undefined;
  /** `showsNow` returns a screen that is already mounted to the present time. */
  TradingDay: { sheet?: DetailSheetId; showsNow?: boolean } | undefined;
  /** `entryKey` is the key of the holiday or rate decision to reveal. */
  Calendar: { entryKey?: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MarketDetail: { exchangeId: string };
  /** Edits the alarm `alarmId`, or else starts a new one from `preset`. */
  AlarmEditor: { alarmId?: string; preset?: Partial<AlarmDraft> };
  Paywall: { reason: PaywallReason };
  SignIn: undefined;
  SignInCode: { email: string };
  Privacy: undefined;
  Terms: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}

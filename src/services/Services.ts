import type { AppearanceService } from './AppearanceService';
import type { BackendService } from './BackendService';
import type { BillingService } from './BillingService';
import type { ClockService } from './ClockService';
import type { ConnectivityService } from './ConnectivityService';
import type { LinkService } from './LinkService';
import type { LiveCountdownService } from './LiveCountdownService';
import type { LocaleService } from './LocaleService';
import type { NotificationService } from './NotificationService';
import type { PlatformViews } from './PlatformViews';
import type { ShareService } from './ShareService';
import type { SoundService } from './SoundService';
import type { StorageService } from './StorageService';
import type { TokenStore } from './TokenStore';
import type { WidgetService } from './WidgetService';

/** Every device capability. The entry point chooses the implementations. */
export type Services = {
  appearance: AppearanceService;
  appVersion: string;
  backend: BackendService;
  billing: BillingService;
  clock: ClockService;
  connectivity: ConnectivityService;
  links: LinkService;
  liveCountdown: LiveCountdownService;
  locale: LocaleService;
  notifications: NotificationService;
  share: ShareService;
  sound: SoundService;
  storage: StorageService;
  tokenStore: TokenStore;
  views: PlatformViews;
  widgets: WidgetService;
};

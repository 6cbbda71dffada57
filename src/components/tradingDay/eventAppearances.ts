import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Blend from 'lucide-react-native/icons/blend';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ColorName } from '../../theme/theme';

type Appearance = { icon: LucideIcon; color: ColorName };

/** The icon and color of each kind of event that has no flag. */
export const EVENT_APPEARANCES = {
  overlap: { icon: Blend, color: 'accent' },
  futures: { icon: ChartCandlestick, color: 'closed' },
  alarm: { icon: AlarmClock, color: 'accent' },
  decision: { icon: Landmark, color: 'danger' },
  funding: { icon: Bitcoin, color: 'pre' },
} as const satisfies Record<string, Appearance>;

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useLocalizer } from '../hooks/useLocalizer';
import { createStylesHook } from '../theme/ThemeContext';
import { layout, spacing } from '../theme/tokens';
import type { TabParams } from './types';

const TABS: Record<keyof TabParams, { icon: LucideIcon; labelKey: ParseKeys }> =
  {
    Markets: { icon: Globe, labelKey: 'tabs.markets' },
    Alarms: { icon: AlarmClock, labelKey: 'tabs.alarms' },
    TradingDay: { icon: ChartNoAxesGantt, labelKey: 'tabs.tradingDay' },
    Calendar: { icon: CalendarDays, labelKey: 'tabs.calendar' },
    Settings: { icon: Settings, labelKey: 'tabs.settings' },
  };

/** The role `tab` gives VoiceOver no trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Tabs share the width by the length of their labels, so long ones fit. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useLocalizer();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  // On Android the bar would ride up on the keyboard; on iOS it is covered.
  if (isKeyboardVisible && Platform.OS === 'android') {
    return null;
  }
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParams];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const selectTab = (): void => {
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={22} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.maxContentWidth,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: spacing.xs,
  },
}));

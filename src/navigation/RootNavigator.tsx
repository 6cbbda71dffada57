import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AlarmEditorScreen } from '../screens/alarms/AlarmEditorScreen';
import { PrivacyScreen } from '../screens/legal/PrivacyScreen';
import { TermsScreen } from '../screens/legal/TermsScreen';
import { MarketDetailScreen } from '../screens/markets/MarketDetailScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { renderInTickScope } from './FocusedTickScope';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<RootParams>();

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderInTickScope}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="MarketDetail"
          component={MarketDetailScreen}
          getId={({ params }) => params.exchangeId}
        />
        {/* Pushed, not presented: iOS cannot dismiss a modal and its sheet at once. */}
        <Stack.Group
          screenOptions={{
            animation: 'slide_from_bottom',
            animationDuration: 300,
            gestureEnabled: false,
          }}
        >
          <Stack.Screen
            name="AlarmEditor"
            component={AlarmEditorScreen}
            getId={({ params }) =>
              params.alarmId ?? `new:${params.preset?.exchangeId}`
            }
          />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/ThemeContext';
import { layout, spacing } from '../../theme/tokens';
import { ScreenBackground } from './ScreenBackground';
import { ToastHost } from './ToastHost';

type Props = {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a child that scrolls and pads itself, such as a list. */
  hasOwnScroll?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** The frame of every screen: background, safe areas, keyboard and toasts. */
export function ScreenLayout({
  header,
  footer,
  hasOwnScroll,
  scrollViewRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: Math.max(insets.top + spacing.sm, spacing.lg),
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <ScreenBackground />
      {/* On Android, MainActivity shrinks the root view above the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'ios'}
        style={styles.column}
      >
        {header}
        <View style={styles.body}>
          {hasOwnScroll ? (
            children
          ) : (
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <ToastHost />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: layout.maxContentWidth },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

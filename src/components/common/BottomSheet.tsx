import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSheetPresented } from '../../hooks/useIsSheetPresented';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { createStylesHook } from '../../theme/ThemeContext';
import { layout, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type Props = {
  isVisible: boolean;
  onClose(): void;
  title: string;
  /** For content that draws the title itself. */
  isTitleHidden?: boolean;
  /** Keeps the full height, for a list that a search can shorten. */
  isTall?: boolean;
  /** Stays above the scrolling children. */
  toolbar?: ReactNode;
  children: ReactNode;
};

/** Closes by its button, a drag on its top, the backdrop or Android's back button. */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  isTitleHidden,
  isTall,
  toolbar,
  children,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Hidden with its screen, or it would cover the one that a notification opens.
  const isPresented = useIsSheetPresented(isFocused && isVisible);
  const { sheetStyle, dragHandlers } = useSheetMotion(isPresented, onClose);
  return (
    <Modal
      visible={isPresented}
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTall && styles.tall, sheetStyle]}
        >
          <View {...dragHandlers} style={styles.top}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <View style={styles.titleRow}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <RoundButton
                  icon={X}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            )}
          </View>
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tall: { height: 720 },
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));

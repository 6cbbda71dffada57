import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

type Props = {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Omit it for a prompt that only informs. */
  cancelLabel?: string;
  onCancel(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Shown between the body and the buttons. */
  children?: ReactNode;
};

/** A question with one main action. */
export function PromptSheet(props: Props): ReactElement {
  const {
    isVisible,
    icon,
    title,
    body,
    confirmLabel,
    onConfirm,
    cancelLabel,
    onCancel,
    isDestructive,
    isBusy,
    children,
  } = props;
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onCancel}
      title={title}
      isTitleHidden
    >
      <View style={styles.introduction}>
        <IconBadge
          icon={icon}
          color={isDestructive ? 'danger' : 'accent'}
          size={64}
        />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        {cancelLabel !== undefined && (
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  actions: { gap: spacing.xs },
});

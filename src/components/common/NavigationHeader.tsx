import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type Props = {
  /** `close` for a screen that slides up, `back` for one that slides in. */
  exit: 'back' | 'close';
  title?: string;
  /** Replaces the centered title. */
  children?: ReactNode;
  trailing?: ReactNode;
};

/** The header of a screen above the tabs. */
export function NavigationHeader({
  exit,
  title,
  children,
  trailing,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.center}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  center: { flex: 1 },
  trailing: { minWidth: 38, maxWidth: '75%' },
});

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { PaywallHeading } from './PaywallHeading';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = {
  icon: LucideIcon;
  title: string;
  body: string;
  children?: ReactNode;
};

/** The paywall when there is nothing left to buy. */
export function PaywallResult({
  children,
  ...headingProps
}: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  useAnnouncement(headingProps.title);
  return (
    <ScreenLayout
      header={<NavigationHeader exit="close" />}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <View style={styles.content}>
        <PaywallHeading {...headingProps} />
        {children}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});

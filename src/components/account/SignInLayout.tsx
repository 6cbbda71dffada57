import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenLayout } from '../common/ScreenLayout';

type Props = {
  icon: LucideIcon;
  title: string;
  body: ReactNode;
  children: ReactNode;
};

/** The frame of both sign-in steps. */
export function SignInLayout({
  icon,
  title,
  body,
  children,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<NavigationHeader exit="back" />}>
      <View style={styles.introduction}>
        <IconBadge icon={icon} size={56} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{body}</AppText>
      </View>
      <View style={styles.form}>{children}</View>
      <Card>
        <ListRow
          icon={ShieldCheck}
          title={t('signIn.privacyTitle')}
          subtitle={t('signIn.privacyBody')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 10, paddingTop: spacing.md },
  form: { gap: spacing.md, paddingVertical: 10 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { TextButton } from '../common/TextButton';

export function LegalLinks(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <TextButton
        label={t('paywall.terms')}
        color="textSecondary"
        onPress={() => navigation.navigate('Terms')}
      />
      <TextButton
        label={t('paywall.privacy')}
        color="textSecondary"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: -spacing.sm,
  },
});

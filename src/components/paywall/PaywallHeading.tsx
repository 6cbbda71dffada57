import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProEmblem } from './ProEmblem';

type Props = { icon: LucideIcon; title: string; body: string };

export function PaywallHeading({ icon, title, body }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <ProEmblem icon={icon} />
      <AppText
        role="heading"
        variant="figure"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.body}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
  body: { maxWidth: 320 },
});

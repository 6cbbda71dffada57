import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const BENEFITS = [
  { name: 'alarms', icon: AlarmClock },
  { name: 'liveCountdown', icon: Timer },
  { name: 'digest', icon: Coffee },
  { name: 'sync', icon: RefreshCw },
  { name: 'themes', icon: Palette },
] as const;

type Props = { isUnlocked: boolean };

export function BenefitList({ isUnlocked }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon icon={icon} color="accent" />
          <AppText style={styles.text}>{t(`paywall.benefits.${name}`)}</AppText>
          {isUnlocked && <Icon icon={Check} color="open" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});

import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectAllMarkets } from '../../store/selectors';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { layout, radius } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { isOn: boolean; onChange(isOn: boolean): void };

/** Switches the lanes between the tracked markets and all of them. */
export function AllMarketsToggle({ isOn, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const total = useAppSelector(selectAllMarkets).length;
  return (
    <Touchable
      role="switch"
      label={t('tradingDay.showAllMarkets', { total })}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.selected]}
    >
      <Icon icon={isOn ? FoldHorizontal : UnfoldHorizontal} color="accent" />
      <AppText
        variant="label"
        color="accent"
        align="center"
        style={styles.label}
      >
        {t('tradingDay.allMarkets', { total })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  toggle: {
    flexGrow: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 6,
    borderTopRightRadius: radius.card,
  },
  selected: { backgroundColor: applyOpacity(colors.accent) },
  label: { fontSize: 10, fontWeight: '600' },
}));

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPricePerMonth, type Plan } from '../../domain/entitlement/plans';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStylesHook } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TintedLabel } from '../common/TintedLabel';
import { Touchable } from '../common/Touchable';

type Props = {
  plan: Plan;
  /** 0 hides the tag. */
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
};

function formatPricePerMonth(yearlyPlan: Plan, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: yearlyPlan.currencyCode,
    currencyDisplay: 'narrowSymbol',
  }).format(getPricePerMonth(yearlyPlan));
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { t, locale } = useLocalizer();
  const styles = useStyles();
  const title = t(`billing.plans.${plan.id}`);
  const detail =
    plan.id === 'yearly'
      ? t('paywall.planDetails.yearly', {
          price: formatPricePerMonth(plan, locale),
        })
      : t(`paywall.planDetails.${plan.id}`);
  const saving =
    savingPercent > 0 && t('paywall.saving', { percent: savingPercent });
  return (
    <Touchable
      role="radio"
      label={[title, plan.displayPrice, detail, saving]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card style={[styles.option, isSelected && styles.selected]}>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textSecondary'}
          size={22}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="emphasis">{title}</AppText>
            {saving && <TintedLabel label={saving} color="open" />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <AppText variant="heading" maxFontSizeMultiplier={1.5} isTabular>
          {plan.displayPrice}
        </AppText>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1, gap: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyMedium"
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: applyOpacity(colors.accent) },
  label: { fontSize: 13 },
}));

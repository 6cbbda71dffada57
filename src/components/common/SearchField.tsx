import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { layout, radius, spacing, typography } from '../../theme/tokens';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

type Props = {
  value: string;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ value, onChange, style }: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon icon={Search} color="textSecondary" size={16} />
      <TextInput
        role="searchbox"
        aria-label={t('markets.search')}
        placeholder={t('markets.search')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          icon={CircleX}
          variant="plain"
          label={t('markets.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));

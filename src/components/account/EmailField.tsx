import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { radius, spacing, typography } from '../../theme/tokens';
import { AppText } from '../common/AppText';

type Props = {
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
  isInvalid: boolean;
};

export function EmailField({
  value,
  onChange,
  onSubmit,
  isInvalid,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionMedium" color="textSecondary">
        {t('signIn.emailLabel')}
      </AppText>
      <TextInput
        aria-label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.5}
        style={[
          styles.input,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    fontSize: typography.heading.fontSize,
    color: colors.textPrimary,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, readCode } from '../../domain/sync/signInInput';
import { useLocalizer } from '../../hooks/useLocalizer';
import { applyOpacity } from '../../theme/theme';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

type Props = {
  code: string;
  onChange(code: string): void;
  isInvalid: boolean;
};

/** One invisible input lies over the boxes, so that paste and autofill work. */
export function CodeField({ code, onChange, isInvalid }: Props): ReactElement {
  const { t } = useLocalizer();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === activeIndex && styles.active,
            ]}
          >
            <AppText variant="title" isTabular maxFontSizeMultiplier={1.5}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* No `maxLength`, which would cut a pasted "123 456". */}
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={text => onChange(readCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        selectionColor={applyOpacity(colors.accent, 0)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { color: applyOpacity(colors.accent, 0) },
}));

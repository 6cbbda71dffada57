import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { layout } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
};

/** An inline action, such as "Undo" at the end of a row. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <AppText
        variant="bodyMedium"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    justifyContent: 'center',
  },
  label: { fontWeight: '600' },
});

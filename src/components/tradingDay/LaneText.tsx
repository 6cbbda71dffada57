import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { GRID } from './gridMetrics';

type Props = {
  text: string;
  color: ColorName;
  /** Lets `text` take a second line, as in "2:30 PM". */
  canWrap?: boolean;
};

/** From this length on, a word needs smaller letters to fit a lane. */
const LONG_WORD_PATTERN = /\S{6}/;

/** Text that fits across a lane. */
export function LaneText({ text, color, canWrap }: Props): ReactElement {
  return (
    <AppText
      variant="label"
      color={color}
      align="center"
      isTabular
      numberOfLines={canWrap ? 2 : 1}
      style={[styles.text, LONG_WORD_PATTERN.test(text) && styles.condensed]}
    >
      {/* Intl puts a no-break space before "PM". */}
      {text.replace(/\s/g, ' ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: GRID.lineHeight, fontWeight: '600' },
  condensed: { fontSize: 9, letterSpacing: -0.3 },
});

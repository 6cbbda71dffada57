import AU from 'country-flag-icons/string/1x1/AU';
import BR from 'country-flag-icons/string/1x1/BR';
import CA from 'country-flag-icons/string/1x1/CA';
import CH from 'country-flag-icons/string/1x1/CH';
import CN from 'country-flag-icons/string/1x1/CN';
import DE from 'country-flag-icons/string/1x1/DE';
import ES from 'country-flag-icons/string/1x1/ES';
import FR from 'country-flag-icons/string/1x1/FR';
import GB from 'country-flag-icons/string/1x1/GB';
import HK from 'country-flag-icons/string/1x1/HK';
import IN from 'country-flag-icons/string/1x1/IN';
import IT from 'country-flag-icons/string/1x1/IT';
import JP from 'country-flag-icons/string/1x1/JP';
import KR from 'country-flag-icons/string/1x1/KR';
import NL from 'country-flag-icons/string/1x1/NL';
import SG from 'country-flag-icons/string/1x1/SG';
import US from 'country-flag-icons/string/1x1/US';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createStylesHook } from '../../theme/ThemeContext';
import { applyOpacity } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { IconBadge } from './IconBadge';

type Props = {
  /** An ISO 3166 code. One that this version has no flag for shows a globe. */
  country?: string;
  size?: number;
};

const FLAG_SVGS: Record<string, string | undefined> = {
  AU,
  BR,
  CA,
  CH,
  CN,
  DE,
  ES,
  FR,
  GB,
  HK,
  IN,
  IT,
  JP,
  KR,
  NL,
  SG,
  US,
};

export function Flag({ country = '', size = 30 }: Props): ReactElement {
  const styles = useStyles();
  const svg = FLAG_SVGS[country];
  if (!svg) {
    return <IconBadge icon={Globe} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <SvgXml xml={svg} width={size} height={size} />
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: { borderRadius: radius.round, overflow: 'hidden' },
  // Keeps a white flag distinct from a white card.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.textSecondary, 0.25),
  },
}));

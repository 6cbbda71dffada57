import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isThemeLocked } from '../../domain/entitlement/freeLimits';
import type { AppearanceMode } from '../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectIsPro, selectSettings } from '../../store/selectors';
import { changeSetting } from '../../store/userData/edits';
import { THEMES } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { ToggleRow } from '../common/ToggleRow';
import { LanguageRow } from './LanguageRow';
import { ThemeTile } from './ThemeTile';

const MODES: AppearanceMode[] = ['system', 'light', 'dark'];

export function AppearanceSection(): ReactElement {
  const { t, use24h } = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentTheme = useTheme();
  const isPro = useAppSelector(selectIsPro);
  const mode = useAppSelector(state => selectSettings(state).mode);

  function chooseTheme(themeId: number): void {
    if (isThemeLocked(themeId, isPro)) {
      navigation.navigate('Paywall', { reason: 'theme' });
    } else {
      dispatch(changeSetting('theme', themeId));
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.appearance')} />
      <Card style={styles.card}>
        <View
          role="radiogroup"
          aria-label={t('settings.theme')}
          style={styles.themes}
        >
          {THEMES[currentTheme.scheme].map(theme => (
            <ThemeTile
              key={theme.id}
              theme={theme}
              isSelected={theme.id === currentTheme.id}
              isLocked={isThemeLocked(theme.id, isPro)}
              onPress={() => chooseTheme(theme.id)}
            />
          ))}
        </View>
        <SegmentedControl
          options={MODES.map(value => ({
            value,
            label: t(`settings.modes.${value}`),
          }))}
          value={mode}
          onChange={value => dispatch(changeSetting('mode', value))}
        />
      </Card>
      <RowGroup>
        <LanguageRow />
        <ToggleRow
          icon={Clock}
          title={t('settings.use24h')}
          isOn={use24h}
          onChange={isOn => dispatch(changeSetting('use24h', isOn))}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  themes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    marginHorizontal: -spacing.xs,
  },
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_OFFSET_MIN } from '../../domain/alarms/alarmDraft';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { RoundButton } from '../common/RoundButton';
import { SectionHeader } from '../common/SectionHeader';
import type { AlarmFieldProps } from './types';

const PRESET_OFFSETS_MIN = [0, 5, 15, 30, 60, MAX_OFFSET_MIN];
const LONG_PRESS_STEP_MIN = 10;

export function OffsetField({
  draft,
  onChange,
}: AlarmFieldProps): ReactElement {
  const { t } = useLocalizer();
  const { offsetMin } = draft;
  useChangeAnnouncement(describeOffset(offsetMin));

  function setOffset(minutes: number): void {
    onChange({
      ...draft,
      offsetMin: Math.min(MAX_OFFSET_MIN, Math.max(0, minutes)),
    });
  }

  function describeOffset(minutes: number): string {
    return minutes === 0
      ? t('editor.noOffset')
      : t('editor.offsetValue', { minutes });
  }

  return (
    <>
      <SectionHeader title={t('editor.offset')} />
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <RoundButton
            icon={Minus}
            label={t('editor.decreaseOffset')}
            disabled={offsetMin === 0}
            onPress={() => setOffset(offsetMin - 1)}
            onLongPress={() => setOffset(offsetMin - LONG_PRESS_STEP_MIN)}
          />
          <AppText
            variant="emphasis"
            align="center"
            isTabular

            style={styles.value}
          >
            {describeOffset(offsetMin)}
          </AppText>
          <RoundButton
            icon={Plus}
            label={t('editor.increaseOffset')}
            disabled={offsetMin === MAX_OFFSET_MIN}
            onPress={() => setOffset(offsetMin + 1)}
            onLongPress={() => setOffset(offsetMin + LONG_PRESS_STEP_MIN)}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('editor.offset')}
          style={styles.presets}
        >
          {PRESET_OFFSETS_MIN.map(minutes => (
            <Chip
              key={minutes}
              label={String(minutes)}
              spokenLabel={describeOffset(minutes)}
              isSelected={minutes === offsetMin}
              onPress={() => setOffset(minutes)}
              style={styles.preset}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  preset: { flexGrow: 1, minWidth: '14%', paddingHorizontal: spacing.xs },
});

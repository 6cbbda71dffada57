import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarEntry } from '../../domain/calendar/calendarEntries';
import { getDayOfMonth } from '../../domain/calendar/calendarMonth';
import { useClockValue } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { IconBadge } from '../common/IconBadge';
import { RoundButton } from '../common/RoundButton';
import { TintedLabel } from '../common/TintedLabel';
import { describeEntry, getEntryColor } from './describeEntry';

type Props = {
  entry: CalendarEntry;
  /** Marks the entry that a link or the timeline led to. */
  isHighlighted: boolean;
  isReminderOn: boolean;
  onChangeReminder(isOn: boolean): void;
};

const BADGE_SIZE = 30;

export function EntryRow({
  entry,
  isHighlighted,
  isReminderOn,
  onChangeReminder,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const styles = useStyles();
  const isPast = useClockValue(nowMs => nowMs >= entry.endMs);
  const canRemind = useClockValue(nowMs => nowMs < entry.remindAtMs);
  const { title, source, detail } = describeEntry(localizer, entry);
  const holidayEntry = entry.kind === 'holiday' && entry.holidayEntry;
  const isProjected = holidayEntry && holidayEntry.holiday.projected;
  const summary = [
    formatDate(entry.date),
    title,
    source,
    detail,
    ...(isProjected ? [t('common.projected')] : []),
  ].join(', ');
  const titleColor = isPast ? 'textSecondary' : 'textPrimary';
  const detailColor =
    holidayEntry && !isPast ? getEntryColor(entry) : 'textSecondary';
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <View accessible role="group" aria-label={summary} style={styles.summary}>
        <View style={styles.date}>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(entry.date, 'weekday')}
          </AppText>
          <AppText
            variant="heading"
            color={titleColor}
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {getDayOfMonth(entry.date)}
          </AppText>
        </View>
        <View style={isPast && styles.faded}>
          {holidayEntry ? (
            <Flag
              country={holidayEntry.market.exchange.country}
              size={BADGE_SIZE}
            />
          ) : (
            <IconBadge
              icon={Landmark}
              color={getEntryColor(entry)}
              size={BADGE_SIZE}
            />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyMedium" color={titleColor}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${source} · `}
            <AppText variant="caption" color={detailColor}>
              {detail}
            </AppText>
          </AppText>
          {isProjected && (
            <TintedLabel label={t('common.projected')} color="pre" />
          )}
        </View>
      </View>
      {!isPast && (
        <RoundButton
          role="switch"
          label={t('calendar.reminder', { entry: summary })}
          aria-checked={isReminderOn}
          disabled={!canRemind}
          icon={isReminderOn ? BellRing : Bell}
          variant={isReminderOn ? 'selected' : 'outlined'}
          onPress={() => onChangeReminder(!isReminderOn)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  highlighted: {
    borderRadius: radius.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  date: { minWidth: 34, alignItems: 'center' },
  faded: { opacity: 0.5 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));

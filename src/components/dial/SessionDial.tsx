import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { listSessionIntervals } from '../../domain/schedule/getTradingDay';
import type { Market, SessionInterval } from '../../domain/schedule/types';
import { containsInstant } from '../../domain/time/instantRange';
import { MINUTE_MS } from '../../domain/time/units';
import { getDayRange, getZonedDate } from '../../domain/time/zonedTime';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getHourCycle } from '../../i18n/createTimeFormatter';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { toArc, toArcPath, toDayFraction, toPoint } from './dialGeometry';

type Props = {
  market: Market;
  nowMs: number;
  /** Shown in the center. */
  children: ReactNode;
};

const SIZE = 264;
const CENTER = SIZE / 2;
const RING_RADIUS = 98;
const RING_WIDTH = 13;
const LABEL_RADIUS = 120;
const LABEL_WIDTH = 40;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Leaves a gap between two adjoining sessions. */
const SESSION_INSET_MS = 2 * MINUTE_MS;

function getOpacity(interval: SessionInterval, nowMs: number): number {
  if (interval.status === 'open' || containsInstant(interval, nowMs)) {
    return 1;
  }
  return interval.phase === 'overnight' ? 0.35 : 0.6;
}

/** The user's own 24-hour day, with midnight at the top. */
export function SessionDial({ market, nowMs, children }: Props): ReactElement {
  const { t, timeZone, locale, use24h } = useLocalizer();
  const { colors } = useTheme();
  const day = getDayRange(getZonedDate(nowMs, timeZone), timeZone);
  const marker = toPoint(toDayFraction(nowMs, timeZone), RING_RADIUS);

  function formatHour(hour: number): string {
    const zeroHour = getHourCycle(locale, use24h) === 'h12' ? 12 : 0;
    return use24h
      ? String(hour).padStart(2, '0')
      : t(hour < 12 ? 'time.dialMorning' : 'time.dialAfternoon', {
          hour: hour % 12 || zeroHour,
        });
  }

  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <G transform={`translate(${CENTER} ${CENTER})`}>
            <Circle
              r={RING_RADIUS}
              stroke={colors.border}
              strokeWidth={RING_WIDTH}
              strokeOpacity={0.7}
              fill="none"
            />
            {listSessionIntervals(market, day).map(interval => {
              const arc = toArc(
                {
                  startMs: interval.startMs + SESSION_INSET_MS,
                  endMs: interval.endMs - SESSION_INSET_MS,
                },
                day,
                timeZone,
              );
              return (
                <Path
                  key={interval.startMs}
                  d={toArcPath(arc, RING_RADIUS)}
                  stroke={colors[interval.status]}
                  strokeOpacity={getOpacity(interval, nowMs)}
                  strokeWidth={RING_WIDTH}
                  fill="none"
                />
              );
            })}
            {HOURS.filter(hour => hour % 3 !== 0).map(hour => {
              const { x, y } = toPoint(hour / 24, LABEL_RADIUS - 2);
              return (
                <Circle
                  key={hour}
                  cx={x}
                  cy={y}
                  r={1}
                  fill={colors.textSecondary}
                />
              );
            })}
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={8}
              fill={colors.textPrimary}
              stroke={colors.background}
              strokeWidth={3}
            />
          </G>
        </Svg>
        {HOURS.filter(hour => hour % 3 === 0).map(hour => {
          const { x, y } = toPoint(hour / 24, LABEL_RADIUS);
          const position = {
            left: CENTER + x - LABEL_WIDTH / 2,
            top: CENTER + y - 7,
          };
          return (
            <AppText
              key={hour}
              variant="label"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={[styles.hour, position]}
            >
              {formatHour(hour)}
            </AppText>
          );
        })}
      </View>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hour: { position: 'absolute', width: LABEL_WIDTH },
  center: { width: 172, alignItems: 'center', gap: 4 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { getStatusInterval } from '../../domain/schedule/getStatusInterval';
import { listSessionIntervals } from '../../domain/schedule/getTradingDay';
import { getDayRange, getZonedDate } from '../../domain/time/zonedTime';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import {
  selectFavoriteMarkets,
  selectPinnedMarket,
  selectTimeZone,
} from '../../store/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { toArc, toArcPath, toDayFraction, toPoint } from './dialGeometry';

const MAX_RING_COUNT = 4;
const OUTER_RADIUS = 46;
const RING_SPACING = 8;
const RING_WIDTH = 5;

/** Today's regular hours, one ring per favorite, with a hand at now. Fills its parent's width. */
export function FavoritesDial(): ReactElement {
  const { colors } = useTheme();
  const nowMs = useCurrentMinuteMs();
  const timeZone = useAppSelector(selectTimeZone);
  const favorites = useAppSelector(selectFavoriteMarkets);
  const pinnedMarket = useAppSelector(selectPinnedMarket);
  const markets =
    favorites.length > 0 ? favorites.slice(0, MAX_RING_COUNT) : [pinnedMarket];
  const day = getDayRange(getZonedDate(nowMs, timeZone), timeZone);
  const handTip = toPoint(toDayFraction(nowMs, timeZone), OUTER_RADIUS + 3);

  return (
    <View aria-hidden style={styles.square}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {markets.map((market, index) => {
          const radius = OUTER_RADIUS - index * RING_SPACING;
          const color =
            getStatusInterval(market, nowMs).status === 'open'
              ? colors.open
              : colors.closed;
          return (
            <G key={market.exchange.id} fill="none" strokeWidth={RING_WIDTH}>
              <Circle r={radius} stroke={colors.border} strokeOpacity={0.7} />
              {listSessionIntervals(market, day)
                .filter(interval => interval.status === 'open')
                .map(interval => (
                  <Path
                    key={interval.startMs}
                    d={toArcPath(toArc(interval, day, timeZone), radius)}
                    stroke={color}
                  />
                ))}
            </G>
          );
        })}
        <Line
          x2={handTip.x}
          y2={handTip.y}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle r={3.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ square: { width: '100%', aspectRatio: 1 } });

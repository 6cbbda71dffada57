import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { LaneLayout } from '../../domain/timeline/layoutTimeline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { EVENT_APPEARANCES } from './eventAppearances';

type Props = {
  lanes: LaneLayout[];
  laneWidth: number;
  /** The lanes' horizontal offset, which the headers follow. */
  scrollX: SharedValue<number>;
};

const ICON_SIZE = 18;

const LANE_ICONS = {
  overlaps: EVENT_APPEARANCES.overlap.icon,
  futures: EVENT_APPEARANCES.futures.icon,
  alarms: EVENT_APPEARANCES.alarm.icon,
  decisions: EVENT_APPEARANCES.decision.icon,
  funding: EVENT_APPEARANCES.funding.icon,
};

export function LaneHeaders({
  lanes,
  laneWidth,
  scrollX,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const scrollStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: -scrollX.value }] }),
    [scrollX],
  );
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.row, scrollStyle]}>
        {lanes.map(({ key, lane, columnCount }) => (
          <View
            key={key}
            style={[styles.header, { width: columnCount * laneWidth }]}
          >
            {lane.kind === 'market' ? (
              <Flag country={lane.market.exchange.country} size={ICON_SIZE} />
            ) : (
              <Icon
                icon={LANE_ICONS[lane.kind]}
                color="textSecondary"
                size={ICON_SIZE}
              />
            )}
            <AppText
              variant="label"
              color={lane.kind === 'market' ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              style={styles.title}
            >
              {lane.kind === 'market'
                ? lane.market.exchange.code
                : t(`tradingDay.lanes.${lane.kind}`)}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  row: { flexDirection: 'row' },
  header: { alignItems: 'center', gap: 3, paddingVertical: 6 },
  title: { maxWidth: '100%', fontSize: 10, letterSpacing: -0.2 },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {
  getInitialLaneIndex,
  getInitialScrollY,
  type LaneLayout,
} from '../../domain/timeline/layoutTimeline';
import type { Timeline } from '../../domain/timeline/types';
import { useTickSource } from '../../hooks/useClock';
import { createStylesHook } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { HourAxis } from './HourAxis';
import { Lane } from './Lane';
import { LaneHeaders } from './LaneHeaders';
import { NowLine } from './NowLine';
import { TimelineLegend } from './TimelineLegend';
import { useGridLayout, type ViewportSize } from './useGridLayout';

type Props = {
  timeline: Timeline;
  showsAllMarkets: boolean;
  /** The control above the hour labels. */
  corner: ReactNode;
};

/** Room for the first hour label, which straddles the top of the day. */
const TOP_MARGIN = spacing.lg;

const LaneList = Animated.createAnimatedComponent(FlashList<LaneLayout>);

/**
 * Time runs down one scroll view. Inside it the lanes are a horizontal list, so
 * a bar is one view however long it lasts, and the hour labels stay in place.
 */
export function TimelineGrid({
  timeline,
  showsAllMarkets,
  corner,
}: Props): ReactElement {
  const styles = useStyles();
  const { getNowMs } = useTickSource();
  const scrollView = useRef<Animated.ScrollView>(null);
  const laneList = useRef<FlashListRef<LaneLayout>>(null);
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(-TOP_MARGIN);
  const [viewport, setViewport] = useState<ViewportSize>({
    width: 0,
    height: 0,
  });
  const { lanes, axisWidth, metrics } = useGridLayout(
    timeline,
    viewport,
    scrollY,
  );
  const trackScrollX = useAnimatedScrollHandler(event => {
    scrollX.value = event.contentOffset.x;
  });
  const trackScrollY = useAnimatedScrollHandler(event => {
    scrollY.value = event.contentOffset.y - TOP_MARGIN;
  });

  const scrollToStart = useEffectEvent(() =>
    scrollView.current?.scrollTo({
      y: getInitialScrollY(metrics, getNowMs(), viewport.height),
      animated: false,
    }),
  );
  const isMeasured = viewport.height > 0;
  useEffect(() => {
    if (isMeasured) {
      scrollToStart();
    }
  }, [isMeasured, timeline.range.startMs]);

  // The first of all 18 lanes can be markets that are closed for hours.
  const scrollToOpenLane = useEffectEvent(() => {
    const index = showsAllMarkets
      ? getInitialLaneIndex(timeline.lanes, getNowMs())
      : 0;
    laneList.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => scrollToOpenLane(), [showsAllMarkets]);

  return (
    <View style={styles.grid}>
      <View style={styles.headers}>
        <View style={{ width: axisWidth }}>{corner}</View>
        <LaneHeaders
          lanes={lanes}
          laneWidth={metrics.laneWidth}
          scrollX={scrollX}
        />
      </View>
      <Animated.ScrollView
        ref={scrollView}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab can report an empty layout.
          if (layout.height > 0) {
            setViewport(layout);
          }
        }}
        onScroll={trackScrollY}
        showsVerticalScrollIndicator={false}
      >
        <View
          style={[
            styles.day,
            { height: metrics.height, paddingLeft: axisWidth },
          ]}
        >
          <HourAxis
            hourStartsMs={timeline.hourStartsMs}
            width={axisWidth}
            metrics={metrics}
          />
          <LaneList
            ref={laneList}
            horizontal
            style={{ height: metrics.height }}
            data={lanes}
            keyExtractor={({ key }) => key}
            getItemType={({ lane }) => lane.kind}
            renderItem={({ item }) => <Lane layout={item} metrics={metrics} />}
            maintainVisibleContentPosition={{ disabled: true }}
            onScroll={trackScrollX}
            showsHorizontalScrollIndicator={false}
          />
          <NowLine axisWidth={axisWidth} metrics={metrics} />
        </View>
        <TimelineLegend />
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flex: 1 },
  headers: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  day: { marginTop: TOP_MARGIN },
}));

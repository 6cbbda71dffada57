import type { ReactElement } from 'react';
import { getNextEvent } from '../../domain/timeline/getNextEvent';
import type { TimelineInput } from '../../domain/timeline/types';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useOpenTimelineSource } from '../../hooks/useOpenTimelineSource';
import { qualifyDecisionTime } from '../../i18n/describeCalendarEvent';
import { Card } from '../common/Card';
import { CountdownText } from '../common/CountdownText';
import { Flag } from '../common/Flag';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { describeNextEvent } from './describeTimeline';
import { EVENT_APPEARANCES } from './eventAppearances';

type Props = { input: TimelineInput };

export function NextEventCard({ input }: Props): ReactElement {
  const localizer = useLocalizer();
  const openSource = useOpenTimelineSource();
  const nowMs = useCurrentMinuteMs();
  const event = getNextEvent(input, nowMs);
  const time = localizer.formatTime(event.atMs);
  const subtitle = [
    localizer.formatRelativeDay(event.atMs, nowMs),
    event.kind === 'decision'
      ? qualifyDecisionTime(localizer, event.decision, time)
      : time,
  ].join(' · ');
  return (
    <Card isHighlighted>
      <ListRow
        leading={
          event.kind === 'market' ? (
            <Flag country={event.market.exchange.country} size={34} />
          ) : (
            <IconBadge {...EVENT_APPEARANCES[event.kind]} />
          )
        }
        title={describeNextEvent(localizer, event)}
        subtitle={subtitle}
        trailing={
          <CountdownText targetMs={event.atMs} maxFontSizeMultiplier={1.3} />
        }
        onPress={() => openSource(event)}
      />
    </Card>
  );
}

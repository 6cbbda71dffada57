import type { Localizer } from '../../i18n/createLocalizer';
import type { Boundary } from '../schedule/types';
import type { SnapshotLabels } from './types';

/** Interpolation values that turn i18next's `{{name}}` into a reader's `{name}`. */
function toPlaceholders<Name extends string>(
  ...names: Name[]
): Record<Name, string> {
  return Object.fromEntries(names.map(name => [name, `{${name}}`])) as Record<
    Name,
    string
  >;
}

function mapBoundaries(
  getLabel: (boundary: Boundary) => string,
): Record<Boundary, string> {
  return {
    open: getLabel('open'),
    lunchStart: getLabel('lunchStart'),
    lunchEnd: getLabel('lunchEnd'),
    close: getLabel('close'),
  };
}

export function buildSnapshotLabels({ t }: Localizer): SnapshotLabels {
  return {
    markets: t('tabs.markets'),
    expired: t('widgets.expired'),
    countdownTitles: mapBoundaries(boundary =>
      t(`widgets.countdownTitles.${boundary}`),
    ),
    targetTimes: mapBoundaries(boundary =>
      t(`targets.${boundary}`, toPlaceholders('time')),
    ),
    daysAndHours: t('time.daysAndHours', toPlaceholders('days', 'hours')),
    openCount: t('markets.openOfTotal', toPlaceholders('open', 'total')),
    voiceOpenMarkets: t('voice.openMarkets', toPlaceholders('markets')),
    voiceNoneOpen: t('voice.noneOpen', toPlaceholders('market', 'targetTime')),
    voiceMarket: t(
      'voice.market',
      toPlaceholders('market', 'status', 'targetTime'),
    ),
    listSeparator: t('common.listSeparator'),
  };
}

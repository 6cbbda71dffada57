import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { isScheduleStale } from '../../domain/schedule/coverage';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBundleUpdate } from '../../hooks/useBundleUpdate';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectPlanInput } from '../../store/selectors';
import { Banner } from '../common/Banner';

export function StaleDataBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { isUpdating, checkForUpdate } = useBundleUpdate();
  const input = useAppSelector(selectPlanInput);
  const nowMs = useCurrentMinuteMs();
  if (!isScheduleStale(input, nowMs)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('markets.stale')}
      action={{
        label: t('markets.update'),
        onPress: checkForUpdate,
        isDisabled: isUpdating,
      }}
    />
  );
}

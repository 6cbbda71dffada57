import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactElement } from 'react';
import type { WallTime } from '../../domain/time/calendarDate';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { changeSetting } from '../../store/userData/edits';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

type Props = { time: WallTime };

export function DigestTimeRow({ time }: Props): ReactElement {
  const { t, locale, use24h, formatWallTime } = useLocalizer();
  const { TimePicker } = useServices().views;
  const { scheme } = useTheme();
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.digestTime');

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={AlarmClock}
        title={title}
        value={formatWallTime(time)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={title}
      >
        <AppText color="textSecondary">{t('settings.digestTimeHint')}</AppText>
        <TimePicker
          label={title}
          value={time}
          locale={locale}
          use24h={use24h}
          scheme={scheme}
          onChange={value => dispatch(changeSetting('digestTime', value))}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState, type ReactElement } from 'react';
import {
  ALARM_SOUNDS,
  resolveAlarmSound,
  type AlarmSound,
} from '../../domain/alarms/alarmSounds';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import type { AlarmFieldProps } from './types';

export function SoundField({ draft, onChange }: AlarmFieldProps): ReactElement {
  const { t } = useLocalizer();
  const { sound: player } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const selectedSound = resolveAlarmSound(draft.sound);

  useEffect(
    () => (isPicking ? () => player.stopPreview() : undefined),
    [isPicking, player],
  );

  function selectSound(sound: AlarmSound): void {
    onChange({ ...draft, sound });
    setHasFailed(false);
    player.playPreview(sound).catch(() => setHasFailed(true));
  }

  return (
    <>
      <ListRow
        title={t('editor.sound')}
        value={t(`sounds.${selectedSound}`)}
        onPress={() => setIsPicking(true)}
      />
      <BottomSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('editor.sound')}
      >
        <AppText color="textSecondary">{t('editor.soundHint')}</AppText>
        <RowGroup role="radiogroup">
          {ALARM_SOUNDS.map(sound => (
            <RadioRow
              key={sound}
              icon={Volume2}
              title={t(`sounds.${sound}`)}
              isSelected={sound === selectedSound}
              onPress={() => selectSound(sound)}
            />
          ))}
        </RowGroup>
        {hasFailed && (
          <Banner
            tone="danger"
            icon={VolumeX}
            message={t('editor.soundFailed')}
          />
        )}
        <Button label={t('common.done')} onPress={() => setIsPicking(false)} />
      </BottomSheet>
    </>
  );
}

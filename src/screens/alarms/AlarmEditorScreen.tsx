import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { DaysField } from '../../components/alarmEditor/DaysField';
import { EventField } from '../../components/alarmEditor/EventField';
import { MarketField } from '../../components/alarmEditor/MarketField';
import { NextRingCard } from '../../components/alarmEditor/NextRingCard';
import { OffsetField } from '../../components/alarmEditor/OffsetField';
import { SoundField } from '../../components/alarmEditor/SoundField';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { PromptSheet } from '../../components/common/PromptSheet';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ToggleRow } from '../../components/common/ToggleRow';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { previewNextOccurrence } from '../../domain/alarms/summarizeAlarms';
import { useAlarmEditor } from '../../hooks/useAlarmEditor';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { describeAlarmNotification } from '../../i18n/describeAlarm';
import type { RootParams } from '../../navigation/types';
import { selectSchedule } from '../../store/selectors';

type Props = NativeStackScreenProps<RootParams, 'AlarmEditor'>;

export function AlarmEditorScreen({ route }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const nowMs = useCurrentMinuteMs();
  const schedule = useAppSelector(selectSchedule);
  const editor = useAlarmEditor(route.params);
  const prompt = usePermissionPrompt();
  const { draft, setDraft } = editor;
  const market = schedule.markets.get(draft.exchangeId);
  const occurrence =
    draft.days.length > 0
      ? previewNextOccurrence(schedule, draft, nowMs)
      : undefined;
  const fieldProps = { draft, market, onChange: setDraft };

  return (
    <ScreenLayout
      header={
        <NavigationHeader
          exit="close"
          title={t(editor.isNew ? 'editor.newTitle' : 'editor.editTitle')}
        />
      }
      footer={
        <Button
          label={t('editor.save')}
          isDisabled={draft.days.length === 0}
          onPress={() => prompt.runAfterPrompt(editor.saveDraft)}
        />
      }
    >
      <NextRingCard
        exchange={market?.exchange}
        fireAtMs={occurrence?.fireAtMs}
        isEnabled={draft.enabled}
        nowMs={nowMs}
      />
      <MarketField {...fieldProps} />
      <EventField {...fieldProps} />
      <OffsetField {...fieldProps} />
      <DaysField {...fieldProps} />
      <RowGroup>
        <SoundField {...fieldProps} />
        <ToggleRow
          title={t('editor.enabled')}
          isOn={draft.enabled}
          onChange={enabled => setDraft({ ...draft, enabled })}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('editor.muted')}
      </AppText>
      {!editor.isNew && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('editor.delete')}
          onPress={editor.removeAlarm}
        />
      )}
      <PermissionPrompt
        prompt={prompt}
        example={
          market &&
          occurrence &&
          describeAlarmNotification(
            localizer,
            draft,
            market,
            occurrence.eventAtMs,
          )
        }
      />
      <PromptSheet
        isVisible={editor.isConfirmingDiscard}
        isDestructive
        icon={PencilOff}
        title={t('editor.discardTitle')}
        body={t('editor.discardBody')}
        confirmLabel={t('editor.discard')}
        onConfirm={editor.discardChanges}
        cancelLabel={t('editor.keepEditing')}
        onCancel={editor.keepEditing}
      />
    </ScreenLayout>
  );
}

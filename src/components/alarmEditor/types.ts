import type { AlarmDraft } from '../../domain/alarms/types';
import type { ExchangeMarket } from '../../domain/schedule/types';

export type AlarmFieldProps = {
  draft: AlarmDraft;
  /** Absent when a newer bundle has removed the draft's exchange. */
  market?: ExchangeMarket;
  onChange(draft: AlarmDraft): void;
};

import type { Localizer } from '../i18n/createLocalizer';
import { selectLocalizer } from '../store/selectors';
import { useAppSelector } from './useAppStore';

export function useLocalizer(): Localizer {
  return useAppSelector(selectLocalizer);
}

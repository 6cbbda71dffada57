import type { WidgetService } from '../WidgetService';

export function createNativeWidgetService(): WidgetService {
  return {};
}

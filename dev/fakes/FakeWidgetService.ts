import type { WidgetService } from '../../src/services/WidgetService';

export class FakeWidgetService implements WidgetService {}

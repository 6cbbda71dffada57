export interface LiveCountdownService {}

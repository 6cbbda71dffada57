import type { LinkService } from '../../src/services/LinkService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeLinkService implements LinkService {
  private readonly urls = new Emitter<string>();
  /** The link that launches the app. */
  initialUrl?: string;

  subscribe(listener: (url: string) => void): Unsubscribe {
    if (this.initialUrl) {
      listener(this.initialUrl);
      this.initialUrl = undefined;
    }
    return this.urls.subscribe(listener);
  }

  openUrl(url: string): void {
    this.urls.emit(url);
  }
}

import type { ConnectivityService } from '../../src/services/ConnectivityService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeConnectivityService implements ConnectivityService {
  private readonly changes = new Emitter<boolean>();
  isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

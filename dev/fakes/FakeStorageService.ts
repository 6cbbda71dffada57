import type { StorageService } from '../../src/services/StorageService';

export class FakeStorageService implements StorageService {
  readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    this.values.set(key, value);
  }
}

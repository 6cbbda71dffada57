import type { View } from 'react-native';
import type {
  ShareImageOptions,
  ShareService,
} from '../../src/services/ShareService';

export class FakeShareService implements ShareService {
  readonly sharedImages: ShareImageOptions[] = [];
  shouldFail = false;

  async shareView(_view: View, options: ShareImageOptions): Promise<void> {
    if (this.shouldFail) {
      throw new Error('The fake share sheet is set to fail');
    }
    this.sharedImages.push(options);
  }
}

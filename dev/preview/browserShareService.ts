import type { ShareService } from '../../src/services/ShareService';

function showShareSheet(imageUrl: string, fileName: string): void {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'share-sheet',
    ariaLabel: 'Share sheet',
  });
  const image = Object.assign(new Image(), { src: imageUrl, alt: fileName });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close',
    onclick: () => dialog.close(),
  });
  dialog.onclose = () => dialog.remove();
  dialog.append(image, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}

/** Captures the real PNG, and displays it where a phone would share it. */
export const browserShareService: ShareService = {
  async shareView(view, { widthPx, fileName }) {
    const { default: captureCanvas } = await import('html2canvas-pro');
    // In react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await captureCanvas(element, {
      scale: widthPx / element.offsetWidth,
      logging: false,
    });
    showShareSheet(canvas.toDataURL('image/png'), fileName);
  },
};

import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import type { Services } from '../../src/services/Services';
import { createAppStore } from '../../src/store/createAppStore';
import { refreshApp } from '../../src/store/refreshApp';
import * as edits from '../../src/store/userData/edits';
import { browserShareService } from './browserShareService';
import { browserTokenStore } from './browserTokenStore';
import { browserViews } from './browserViews';
import { ControlPanel } from './ControlPanel';
import { createBrowserSoundService } from './createBrowserSoundService';
import { createPreviewBackend } from './createPreviewBackend';
import { createPreviewDevice } from './createPreviewDevice';

/** Defined in vite.config.mts. */
declare const SERVER_URL: string;

const parameters = new URLSearchParams(window.location.search);
const { fakes, controls } = createPreviewDevice(parameters);
const serverUrl = parameters.get('server') ?? SERVER_URL;
const services: Services = {
  ...fakes,
  backend:
    serverUrl === 'fake'
      ? fakes.backend
      : createPreviewBackend(serverUrl, fakes.connectivity),
  share: browserShareService,
  sound: createBrowserSoundService(),
  tokenStore: browserTokenStore,
  views: browserViews,
};
const store = createAppStore(services);

// For the browser's console and for browser tests.
Object.assign(window, { preview: { fakes, store, edits } });

createRoot(document.getElementById('app')!).render(
  <App services={services} store={store} />,
);
createRoot(document.getElementById('panel')!).render(
  <ControlPanel
    fakes={fakes}
    controls={controls}
    onChange={() => store.dispatch(refreshApp())}
  />,
);

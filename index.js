import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { startBackgroundRefresh } from './src/services/native/startBackgroundRefresh';
import { createAppStore } from './src/store/createAppStore';
import { refreshApp, refreshLocally } from './src/store/refreshApp';

const services = createNativeServices();
const store = createAppStore(services);

// Registered outside React, because a background launch mounts no component.
services.notifications.startListening(() => store.dispatch(refreshLocally()));
startBackgroundRefresh(() => store.dispatch(refreshApp()));

function Root({ initialUrl }) {
  useEffect(() => {
    services.links.openLaunchUrl(initialUrl);
  }, [initialUrl]);

  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);

// The real entry point: hands the real adapters to the app.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { registerBackgroundAlerts } from './Adapters/backgroundAlerts';
import { createRealServices } from './Adapters/realServices';
import { App } from './App';

const services = createRealServices({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  recitationUrl: process.env.EXPO_PUBLIC_RECITATION_URL,
});

void preventAutoHideAsync();
registerBackgroundAlerts(services);
registerRootComponent(() => createElement(App, { services }));

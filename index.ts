import { createElement } from 'react';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

// `app.config.ts` validates the address when the app is built.
const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));

import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device';
import { BrowserPreview } from './browser/BrowserPreview';
import { createBrowserServices } from './browser/services';

const API_PORT = 8000;
const configuredApiUrl = process.env.EXPO_PUBLIC_API_URL;

function startInBrowser(): void {
  const { hostname, href } = window.location;
  const apiUrl = new URL(configuredApiUrl ?? `http://${hostname}:${API_PORT}`, href);
  const services = createBrowserServices(apiUrl.href);
  registerRootComponent(() => <BrowserPreview services={services} />);
}

function startOnPhone(): void {
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createDeviceServices(configuredApiUrl ?? `http://${hostname}:${API_PORT}`);
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') startInBrowser();
else startOnPhone();

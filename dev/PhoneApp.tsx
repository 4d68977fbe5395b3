import Constants from 'expo-constants';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device';
import { findApiUrl } from './apiUrl';

const services = createDeviceServices(findApiUrl(`http://${Constants.expoConfig?.hostUri}`));

export function PhoneApp() {
  return <App services={services} />;
}

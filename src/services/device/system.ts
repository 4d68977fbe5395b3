import { Appearance, Linking } from 'react-native';
import type { SystemControls } from '../types';

export const system: SystemControls = {
  openSettings: () => Linking.openSettings(),
  setAppearance: (mode) => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode)
};

import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';

// Only one of the two is loaded, because the device services warn when imported in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserPreview').BrowserPreview
    : require('./PhoneApp').PhoneApp
);

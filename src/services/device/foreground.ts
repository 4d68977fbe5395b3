import { AppState } from 'react-native';
import { createObservable, type Observable } from '../../lib/observable';

export function observeForeground(): Observable<boolean> {
  // iOS reports `inactive` under a system dialog, while the app is still visible.
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setValue(state !== 'background'));
  return isForeground;
}

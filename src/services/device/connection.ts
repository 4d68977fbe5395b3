import { addEventListener, configure } from '@react-native-community/netinfo';
import { createObservable, type Observable } from '../../lib/observable';

export function observeConnection(apiUrl: string): Observable<boolean> {
  // NetInfo's probe costs mobile data and goes to Google by default. Sync requests already show
  // whether the API is reachable.
  configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });

  const isConnected = createObservable(true);
  addEventListener((state) => isConnected.setValue(state.isConnected !== false));
  return isConnected;
}

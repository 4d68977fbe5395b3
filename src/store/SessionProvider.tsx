import { useEffect, useState, type PropsWithChildren } from 'react';
import { SessionManager, type Account, type Session } from '../sync/SessionManager';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useObservable } from './useObservable';

const [SessionContext, useSessionManager] = createRequiredContext<SessionManager>('Session');
export { useSessionManager };

export const [AccountContext, useAccount] = createRequiredContext<Account>('Account');

export function useSession(): Session {
  return useObservable(useSessionManager().session);
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const session = useObservable(manager.session);

  useEffect(() => {
    void manager.restoreSession();
    return () => void manager.stopSync();
  }, [manager]);

  useEffect(() => {
    if (session.status === 'signedOut') services.files.deleteSharedFiles();
  }, [session.status, services]);

  if (session.status === 'failed') throw session.error;
  return <SessionContext value={manager}>{children}</SessionContext>;
}

import { useEffect, useState, type PropsWithChildren } from 'react';
import { ReminderReconciler } from '../reminders/ReminderReconciler';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionProvider';

const [RemindersContext, useReconciler] = createRequiredContext<ReminderReconciler>('Reminders');
export { useReconciler };

/** Reconciles on launch, sign-out and foreground, and when records or the permission change. */
export function RemindersProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const session = useSession();
  const [reconciler] = useState(() => new ReminderReconciler(services));

  useEffect(() => {
    if (session.status === 'loading') return;
    const records = session.status === 'signedIn' ? session.account.replica.records : null;
    const runReconciler = () => void reconciler.reconcileReminders(records?.getValue() ?? null);
    runReconciler();
    const triggers = [records, services.isForeground, reconciler.permission];
    const subscriptions = triggers.map((trigger) => trigger?.subscribe(runReconciler));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [reconciler, services, session]);

  return <RemindersContext value={reconciler}>{children}</RemindersContext>;
}

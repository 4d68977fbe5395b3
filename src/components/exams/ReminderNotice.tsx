import { useTranslation } from 'react-i18next';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { useReconciler } from '../../store/RemindersProvider';
import { useServices } from '../../store/ServicesContext';
import { useAccount } from '../../store/SessionProvider';
import { useObservable } from '../../store/useObservable';
import { Notice } from '../ui/Notice';

/** Shows while reminders cannot arrive, with the step that fixes it. */
export function ReminderNotice() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { replica } = useAccount();
  const { profile, updateProfile, saveError } = useProfileUpdate();
  const reconciler = useReconciler();
  const permission = useObservable(reconciler.permission);
  const hasFailed = useObservable(reconciler.hasFailed);

  function renderNotice(message: string, label: string, onPress: () => void) {
    return <Notice tone='caution' icon='bellOff' message={message} action={{ label, onPress }} />;
  }

  if (permission === 'denied')
    return renderNotice(t('reminders.off'), t('common.openSettings'), system.openSettings);
  if (permission === 'undetermined')
    return renderNotice(t('reminders.off'), t('reminders.turnOn'), () =>
      reconciler.requestPermission()
    );
  if (!profile.notificationsOn)
    return renderNotice(saveError ?? t('reminders.off'), t('reminders.turnOn'), () =>
      updateProfile({ notificationsOn: true })
    );
  if (hasFailed)
    return renderNotice(t('reminders.failed'), t('common.tryAgain'), () =>
      reconciler.reconcileReminders(replica.records.getValue())
    );
  return null;
}

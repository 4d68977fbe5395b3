import { useState } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { useReconciler } from '../../store/RemindersProvider';
import { useServices } from '../../store/ServicesContext';
import { useObservable } from '../../store/useObservable';
import { ReminderNotice } from '../exams/ReminderNotice';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ToggleRow } from '../ui/ToggleRow';
import { SelectRow } from './SelectRow';

const CLASS_REMINDER_OFFSETS = [null, 10, 15, 30] as const;

export function ReminderRows() {
  const { t } = useTranslation();
  const { system } = useServices();
  const reconciler = useReconciler();
  const permission = useObservable(reconciler.permission);
  const { profile, updateProfile, saveError } = useProfileUpdate();
  const { runAction, error } = useAsyncAction(() => t('reminders.failed'));
  const [isTestSent, setIsTestSent] = useState(false);
  const isOn = profile.notificationsOn;

  async function sendTestReminder() {
    setIsTestSent(await runAction(() => reconciler.sendTestReminder()));
  }

  return (
    <Section title={t('settings.reminders.title')}>
      <Notice message={saveError ?? error} />
      {isOn && <ReminderNotice />}
      <RowGroup>
        <ToggleRow
          leading={<IconTile icon='bell' hue='amber' />}
          title={t('settings.reminders.notifications')}
          value={isOn}
          onChange={(notificationsOn) => updateProfile({ notificationsOn })}
        />
        {isOn && (
          <SelectRow
            leading={<IconTile icon='calendarDays' hue='orange' />}
            label={t('settings.reminders.classes')}
            options={CLASS_REMINDER_OFFSETS.map((value) => ({
              value,
              label: value
                ? t('settings.reminders.before', { minutes: value })
                : t('settings.reminders.off')
            }))}
            value={profile.classReminderOffsetMin}
            onChange={(classReminderOffsetMin) => updateProfile({ classReminderOffsetMin })}
          />
        )}
        {isOn && permission === 'granted' && (
          <ListRow
            leading={<IconTile icon='bellRing' hue='pink' />}
            title={t('settings.reminders.sendTest')}
            subtitle={isTestSent ? t('settings.reminders.testSent') : undefined}
            onPress={sendTestReminder}
          />
        )}
        {isOn && Platform.OS === 'android' && (
          <ListRow
            leading={<IconTile icon='batteryWarning' hue='slate' />}
            {...t('settings.reminders.battery', { returnObjects: true })}
            hasChevron
            onPress={system.openSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}

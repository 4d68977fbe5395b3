import { useState } from 'react';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { PreferenceRows } from '../../components/settings/PreferenceRows';
import { ReminderRows } from '../../components/settings/ReminderRows';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { describeSyncState } from '../../components/sync/describeSync';
import { SyncSheet } from '../../components/sync/SyncSheet';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Typography } from '../../components/ui/Typography';
import { useSyncState } from '../../hooks/useSyncState';
import { useProfile } from '../../store/PlannerProvider';
import { useAccount } from '../../store/SessionProvider';
import { useTheme } from '../../store/ThemeProvider';
import type { ScreenProps } from '../types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { email } = useAccount();
  const profile = useProfile();
  const syncState = useSyncState();
  const [isSyncSheetOpen, setIsSyncSheetOpen] = useState(false);

  return (
    <StackLayout title={t('settings.title')}>
      <ScreenBody>
        <RowGroup>
          <ListRow
            leading={<IconTile icon='graduationCap' hue='blue' size='medium' />}
            title={profile.programme}
            subtitle={profile.institution}
            hasChevron
            onPress={() => navigation.navigate('ProfileEditor')}
          >
            <Typography variant='secondary' isMuted>
              {email}
            </Typography>
          </ListRow>
        </RowGroup>
        <PreferenceRows />
        <ReminderRows />
        <Section title={t('settings.yourData')}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon='refreshCw' hue='green' />}
              title={t('sync.title')}
              subtitle={describeSyncState(syncState)}
              hasChevron
              onPress={() => setIsSyncSheetOpen(true)}
            />
            <ListRow
              leading={<IconTile icon='download' hue='sky' />}
              title={t('settings.export.title')}
              hasChevron
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              leading={<IconTile icon='shieldCheck' hue='teal' />}
              title={t('settings.privacy.title')}
              hasChevron
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <SignOutRow />
          <ListRow
            leading={<IconTile icon='trash' hue='red' />}
            title={t('settings.deletion.action')}
            titleColor={colors.danger}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Typography variant='secondary' isMuted isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Typography>
      </ScreenBody>
      {isSyncSheetOpen && <SyncSheet onClose={() => setIsSyncSheetOpen(false)} />}
    </StackLayout>
  );
}

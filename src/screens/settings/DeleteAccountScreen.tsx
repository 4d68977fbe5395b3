import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { FormLayout } from '../../components/layout/FormLayout';
import { StackLayout } from '../../components/layout/StackLayout';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsOffline } from '../../hooks/useSyncState';
import { useAccount, useSessionManager } from '../../store/SessionProvider';
import type { ScreenProps } from '../types';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const isOffline = useIsOffline();
  const { runAction, isBusy, error } = useBusyAction(() => t('settings.deletion.failed'));
  const form = useForm({ defaultValues: { confirmation: '' } });
  const word = t('settings.deletion.word');
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  const footer = (
    <>
      {isOffline ? (
        <Notice tone='caution' icon='wifiOff' message={t('settings.deletion.offline')} />
      ) : (
        <Notice message={error} />
      )}
      <Button
        variant='danger'
        label={t('settings.deletion.confirm')}
        disabled={isOffline || confirmation.trim().toUpperCase() !== word}
        isBusy={isBusy}
        onPress={() => runAction(() => sessionManager.deleteAccount(account))}
      />
    </>
  );

  return (
    <StackLayout title={t('settings.deletion.title')}>
      <FormLayout form={form} footer={footer}>
        <EmptyState
          icon='trash'
          hue='red'
          title={t('settings.deletion.warning')}
          message={t('settings.deletion.message', { email: account.email })}
        >
          <Button
            variant='outline'
            icon='download'
            label={t('settings.deletion.exportFirst')}
            onPress={() => navigation.navigate('Export')}
          />
        </EmptyState>
        <TextField
          name='confirmation'
          label={t('settings.deletion.label', { word })}
          autoCapitalize='characters'
          autoCorrect={false}
        />
      </FormLayout>
    </StackLayout>
  );
}

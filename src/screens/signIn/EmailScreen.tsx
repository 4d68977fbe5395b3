import { StyleSheet, View } from 'react-native';
import { Trans, useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { FormLayout } from '../../components/layout/FormLayout';
import { Screen } from '../../components/layout/Screen';
import { describeSignInError } from '../../components/signIn/describeSignInError';
import { Headline } from '../../components/signIn/Headline';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Typography } from '../../components/ui/Typography';
import { Wordmark } from '../../components/ui/Wordmark';
import { normalizeEmail, validateEmailForm } from '../../domain/forms/emailForm';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useServices } from '../../store/ServicesContext';
import { useSession } from '../../store/SessionProvider';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../types';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { api } = useServices();
  const session = useSession();
  const ended = session.status === 'signedOut' ? session : null;
  const form = useValidatedForm({ email: ended?.email ?? '' }, validateEmailForm);
  const { runAction, isBusy, error } = useBusyAction(describeSignInError);

  const sendCode = form.handleSubmit(async (values) => {
    const email = normalizeEmail(values.email);
    if (await runAction(() => api.requestCode(email))) navigation.navigate('Code', { email });
  });

  const title = (
    <Trans
      i18nKey='signIn.email.title'
      components={{ accent: <Typography variant='title' color={colors.accent} /> }}
    />
  );

  return (
    <Screen>
      <FormLayout form={form}>
        <Wordmark />
        <Headline title={title}>{t('signIn.email.message')}</Headline>
        {ended?.reason && <Notice tone='accent' message={t(`signIn.email.${ended.reason}`)} />}
        <TextField
          name='email'
          label={t('signIn.email.label')}
          icon='mail'
          inputMode='email'
          autoComplete='email'
          autoCapitalize='none'
          autoCorrect={false}
          returnKeyType='send'
          onSubmitEditing={() => sendCode()}
        />
        <Notice message={error} />
        <Button label={t('signIn.email.submit')} isBusy={isBusy} onPress={sendCode} />
        <View style={styles.benefits}>
          <ListRow
            leading={<IconTile icon='cloudOff' hue='blue' />}
            {...t('signIn.email.offline', { returnObjects: true })}
          />
          <ListRow
            leading={<IconTile icon='shieldCheck' hue='green' />}
            {...t('signIn.email.noAds', { returnObjects: true })}
          />
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { marginTop: spacing.md, marginHorizontal: -spacing.md }
});

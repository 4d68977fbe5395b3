import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Trans, useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { screenStyles } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { CODE_LENGTH, CodeInput } from '../../components/signIn/CodeInput';
import { describeSignInError } from '../../components/signIn/describeSignInError';
import { Headline } from '../../components/signIn/Headline';
import { Column } from '../../components/ui/Flex';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { Typography } from '../../components/ui/Typography';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useCountdown } from '../../hooks/useCountdown';
import { ApiError } from '../../lib/api/errors';
import { useServices } from '../../store/ServicesContext';
import { useSessionManager } from '../../store/SessionProvider';
import type { ScreenProps } from '../types';

const RESEND_DELAY_SECONDS = 45;
// Keeps the error under the code visible above the keyboard.
const KEYBOARD_CLEARANCE = 80;

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');
  const { runAction, isBusy, error } = useBusyAction(describeSignInError);
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function handleChange(digits: string) {
    setCode(digits);
    if (digits.length < CODE_LENGTH) return;
    await runAction(() =>
      sessionManager.signIn(email, digits).catch((failure: unknown) => {
        // A code that the server never judged is kept for another try.
        if (failure instanceof ApiError && failure.status === 400) setCode('');
        throw failure;
      })
    );
  }

  async function resendCode() {
    if (await runAction(() => api.requestCode(email))) restartCountdown();
  }

  const retryAction = { label: t('common.tryAgain'), onPress: () => handleChange(code) };

  return (
    <StackLayout>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={screenStyles.content}
      >
        <Headline title={t('signIn.code.title')}>
          <Trans
            i18nKey='signIn.code.message'
            components={{ email: <Typography variant='rowTitle'>{email}</Typography> }}
          />
        </Headline>
        <CodeInput value={code} hasError={error !== null && code === ''} onChange={handleChange} />
        <Notice message={error} action={code.length === CODE_LENGTH ? retryAction : undefined} />
        <Column align='center' gap='xs'>
          {isBusy && <ActivityIndicator aria-label={t('signIn.code.checking')} />}
          {secondsLeft > 0 ? (
            <Typography variant='secondary' isMuted isCentered isTabular>
              {t('signIn.code.resendIn', { seconds: String(secondsLeft).padStart(2, '0') })}
            </Typography>
          ) : (
            <TextButton label={t('signIn.code.resend')} onPress={resendCode} />
          )}
          <TextButton label={t('signIn.code.changeEmail')} onPress={navigation.goBack} />
        </Column>
      </KeyboardAwareScrollView>
    </StackLayout>
  );
}

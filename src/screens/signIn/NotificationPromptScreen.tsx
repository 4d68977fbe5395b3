import { useTranslation } from 'react-i18next';
import { ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { Headline } from '../../components/signIn/Headline';
import { RemindersIllustration } from '../../components/signIn/Illustrations';
import { Button } from '../../components/ui/Button';
import { markOnboarded } from '../../services/onboarding';
import { useReconciler } from '../../store/RemindersProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

export function NotificationPromptScreen({ navigation }: ScreenProps<'NotificationPrompt'>) {
  const { t } = useTranslation();
  const { storage } = useServices();
  const reconciler = useReconciler();

  function finishOnboarding() {
    void markOnboarded(storage);
    navigation.reset({ routes: [{ name: 'Email' }] });
  }

  return (
    <StackLayout>
      <ScreenBody>
        <RemindersIllustration />
        <Headline title={t('signIn.prompt.title')} isCentered>
          {t('signIn.prompt.message')}
        </Headline>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('signIn.prompt.allow')}
          onPress={() => reconciler.requestPermission().finally(finishOnboarding)}
        />
        <Button variant='outline' label={t('signIn.prompt.decline')} onPress={finishOnboarding} />
      </ScreenFooter>
    </StackLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../components/layout/FormLayout';
import { Screen } from '../../components/layout/Screen';
import { SemesterFields } from '../../components/semesters/SemesterFields';
import { ProfileFields } from '../../components/settings/ProfileFields';
import { Headline } from '../../components/signIn/Headline';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { createProfile, validateProfileForm } from '../../domain/forms/profileForm';
import {
  proposeSemesterValues,
  toSemester,
  validateSemesterForm
} from '../../domain/forms/semesterForm';
import { createUpsert } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useServices } from '../../store/ServicesContext';
import { useAccount, useSessionManager } from '../../store/SessionProvider';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { createId } = useServices();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const { saveEdits, saveError } = useSaveEdits();
  const form = useValidatedForm(
    { institution: '', programme: '', ...proposeSemesterValues([], today) },
    (values) => ({ ...validateProfileForm(values), ...validateSemesterForm(values) })
  );

  const saveProfile = form.handleSubmit((values) => {
    const semester = toSemester(values, { id: createId(), order: 0 });
    const profile = createProfile(values, account.userId, semester.id);
    return saveEdits([createUpsert('semester', semester), createUpsert('profile', profile)]);
  });

  const footer = (
    <>
      <Notice message={saveError} />
      <Button label={t('signIn.setup.submit')} onPress={saveProfile} />
    </>
  );

  return (
    <Screen>
      <FormLayout form={form} footer={footer}>
        <Headline title={t('signIn.setup.title')}>{t('signIn.setup.message')}</Headline>
        <ProfileFields />
        <Section title={t('semesters.fields.isCurrent')} />
        <SemesterFields />
        <TextButton
          label={t('signIn.setup.changeAccount')}
          onPress={() => sessionManager.signOut(account)}
        />
      </FormLayout>
    </Screen>
  );
}

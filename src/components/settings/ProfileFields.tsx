import { useTranslation } from 'react-i18next';
import { TextField } from '../form/TextField';

export function ProfileFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name='institution'
        label={t('settings.profile.institution')}
        placeholder={t('settings.profile.institutionExample')}
        nextName='programme'
      />
      <TextField
        name='programme'
        label={t('settings.profile.programme')}
        placeholder={t('settings.profile.programmeExample')}
      />
    </>
  );
}

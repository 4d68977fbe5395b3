import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ProfileFields } from '../../components/settings/ProfileFields';
import {
  cleanProfileValues,
  validateProfileForm,
  type ProfileFormValues
} from '../../domain/forms/profileForm';
import { createUpsert } from '../../domain/records';
import { useEditor } from '../../hooks/useEditor';
import { useProfile } from '../../store/PlannerProvider';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const editor = useEditor(cleanProfileValues(profile), validateProfileForm);

  function saveProfile(values: ProfileFormValues) {
    return editor.saveAndClose([
      createUpsert('profile', { ...profile, ...cleanProfileValues(values) })
    ]);
  }

  return (
    <EditorLayout title={t('settings.profile.title')} editor={editor} onSave={saveProfile}>
      <ProfileFields />
    </EditorLayout>
  );
}

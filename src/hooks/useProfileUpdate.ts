import { createUpsert, type Profile } from '../domain/records';
import { useProfile } from '../store/PlannerProvider';
import { useSaveEdits } from './useSaveEdits';

type ProfileUpdate = {
  profile: Profile;
  updateProfile: (fields: Partial<Profile>) => void;
  saveError: string | null;
};

export function useProfileUpdate(): ProfileUpdate {
  const profile = useProfile();
  const { saveEdits, saveError } = useSaveEdits();
  return {
    profile,
    updateProfile: (fields) => void saveEdits([createUpsert('profile', { ...profile, ...fields })]),
    saveError
  };
}

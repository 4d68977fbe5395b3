import { i18n } from '../../i18n';
import type { Draft, Profile } from '../records';
import { checkLength, checkRequired, cleanText, MAX_LENGTHS, type FormErrors } from './fields';

export type ProfileFormValues = Pick<Profile, 'institution' | 'programme'>;

export type DisplayPreferences = Pick<Profile, 'weekStart' | 'use24h'>;

export const DEFAULT_DISPLAY_PREFERENCES: DisplayPreferences = { weekStart: 'mon', use24h: true };

export function validateProfileForm({ institution, programme }: ProfileFormValues): FormErrors {
  return {
    institution:
      checkRequired(institution, i18n.t('validation.institutionRequired')) ??
      checkLength(institution, MAX_LENGTHS.profileText),
    programme:
      checkRequired(programme, i18n.t('validation.programmeRequired')) ??
      checkLength(programme, MAX_LENGTHS.profileText)
  };
}

export function cleanProfileValues({
  institution,
  programme
}: ProfileFormValues): ProfileFormValues {
  return { institution: cleanText(institution), programme: cleanText(programme) };
}

export function createProfile(
  values: ProfileFormValues,
  userId: string,
  currentSemesterId: string
): Draft<Profile> {
  return {
    ...cleanProfileValues(values),
    ...DEFAULT_DISPLAY_PREFERENCES,
    id: userId,
    currentSemesterId,
    notificationsOn: true,
    gradeScale: 'standard',
    classReminderOffsetMin: null
  };
}

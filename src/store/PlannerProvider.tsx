import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { indexCourses, type CourseIndex } from '../domain/courses';
import { DEFAULT_DISPLAY_PREFERENCES, type DisplayPreferences } from '../domain/forms/profileForm';
import type { ClassEntry, Profile, Records, Semester } from '../domain/records';
import { filterBySemester, findCurrentSemester } from '../domain/semesters';
import { createRequiredContext } from './createRequiredContext';

type Planner = {
  records: Records;
  profile: Profile;
  currentSemester: Semester | null;
  currentClasses: ClassEntry[];
  currentCourses: CourseIndex;
};

type Props = PropsWithChildren<Pick<Planner, 'records' | 'profile'>>;

const [PlannerContext, usePlanner] = createRequiredContext<Planner>('Planner');
export { usePlanner };

const DisplayPreferencesContext = createContext(DEFAULT_DISPLAY_PREFERENCES);

/** Returns the defaults until the account has a profile. */
export function useDisplayPreferences(): DisplayPreferences {
  return use(DisplayPreferencesContext);
}

export function PlannerProvider({ records, profile, children }: Props) {
  const planner = useMemo(() => {
    const currentSemester = findCurrentSemester(records);
    const currentClasses = filterBySemester(records.classEntry, currentSemester);
    return {
      records,
      profile,
      currentSemester,
      currentClasses,
      currentCourses: indexCourses(currentClasses)
    };
  }, [records, profile]);

  return (
    <PlannerContext value={planner}>
      <DisplayPreferencesContext value={profile}>{children}</DisplayPreferencesContext>
    </PlannerContext>
  );
}

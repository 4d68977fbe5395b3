import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { indexCourses, type CourseIndex } from '../domain/courses';
import { DEFAULT_DISPLAY_PREFERENCES, type DisplayPreferences } from '../domain/forms/profileForm';
import type { ClassEntry, Entity, Profile, Records, Semester } from '../domain/records';
import { filterBySemester, findCurrentSemester } from '../domain/semesters';
import { createRequiredContext } from './createRequiredContext';
import { useAccount } from './SessionProvider';
import { useObservable, useSelector } from './useObservable';

// Each value has its own context, so that a save renders only the readers of what it changed.
const [ProfileContext, useProfile] = createRequiredContext<Profile>('Profile');
const [ClassesContext, useCurrentClasses] = createRequiredContext<ClassEntry[]>('Classes');
const [CoursesContext, useCurrentCourses] = createRequiredContext<CourseIndex>('Courses');
const SemesterContext = createContext<Semester | null>(null);
export { useCurrentClasses, useCurrentCourses, useProfile };

export function useCurrentSemester(): Semester | null {
  return use(SemesterContext);
}

/** Returns the defaults until the account has a profile. */
export function useDisplayPreferences(): DisplayPreferences {
  return use(ProfileContext) ?? DEFAULT_DISPLAY_PREFERENCES;
}

/** Re-renders only when a record of `entity` changes. */
export function useRecords<E extends Entity>(entity: E): Records[E] {
  return useSelector(useAccount().replica.records, (records) => records[entity]);
}

/** Re-renders when any record changes. */
export function useAllRecords(): Records {
  return useObservable(useAccount().replica.records);
}

type Props = PropsWithChildren<{ profile: Profile }>;

export function PlannerProvider({ profile, children }: Props) {
  const records = useAllRecords();
  const semester = findCurrentSemester(records);
  const classes = useMemo(
    () => filterBySemester(records.classEntry, semester),
    [records.classEntry, semester]
  );
  const courses = useMemo(() => indexCourses(classes), [classes]);

  return (
    <ProfileContext value={profile}>
      <SemesterContext value={semester}>
        <ClassesContext value={classes}>
          <CoursesContext value={courses}>{children}</CoursesContext>
        </ClassesContext>
      </SemesterContext>
    </ProfileContext>
  );
}

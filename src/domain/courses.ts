import { sortBy, sumBy } from '../lib/collections';
import { HUE_NAMES, getSolidColor } from '../theme/colors';
import type { ClassEntry } from './records';

export type Course = Pick<ClassEntry, 'courseCode' | 'courseName' | 'lecturer' | 'color'>;

/** The courses of a timetable, by normalised code. */
export type CourseIndex = ReadonlyMap<string, Course>;

/** Makes `csc 1100` and `CSC1100` the same code. */
export function normalizeCourseCode(code: string): string {
  return code.replace(/[\s\x00-\x1f]+/g, '').toUpperCase();
}

export function indexCourses(classes: Course[]): CourseIndex {
  const courses = new Map<string, Course>();
  for (const entry of classes) {
    const courseCode = normalizeCourseCode(entry.courseCode);
    const known = courses.get(courseCode);
    courses.set(courseCode, {
      courseCode,
      // A name equal to the code is the default, so a real name replaces it.
      courseName: known && known.courseName !== courseCode ? known.courseName : entry.courseName,
      lecturer: known?.lecturer ?? entry.lecturer,
      color: known?.color ?? entry.color
    });
  }
  return courses;
}

export function findCourse(courses: CourseIndex, code: string): Course | undefined {
  return courses.get(normalizeCourseCode(code));
}

/** Returns the courses whose code or name contains `text`. */
export function searchCourses(courses: CourseIndex, text: string): Course[] {
  const query = normalizeCourseCode(text);
  const matches = [...courses.values()].filter(
    ({ courseCode, courseName }) =>
      courseCode.includes(query) || normalizeCourseCode(courseName).includes(query)
  );
  return sortBy(matches, ({ courseCode }) => courseCode);
}

/** Returns the first of the colours that the fewest courses use. */
export function pickUnusedColor(courses: CourseIndex): string {
  const usedColors = [...courses.values()].map(({ color }) => color);
  const [hueName = 'blue'] = sortBy(
    HUE_NAMES,
    (name) => usedColors.filter((color) => color === getSolidColor(name)).length
  );
  return getSolidColor(hueName);
}

/** A course that is not in the timetable gets a stable colour from its code. */
export function getCourseColor(courses: CourseIndex, code: string | null): string {
  if (code === null) return getSolidColor('slate');
  const hash = sumBy([...normalizeCourseCode(code)], (character) => character.charCodeAt(0));
  return (
    findCourse(courses, code)?.color ?? getSolidColor(HUE_NAMES[hash % HUE_NAMES.length] ?? 'slate')
  );
}

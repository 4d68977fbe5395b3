import type { Snapshot } from '../lib/api/types';
import { sortBy } from '../lib/collections';
import { isUpcoming, listAssessments } from './assessments';
import { addDays, getWeekday, toIsoDate, toTimeOfDay, type DateRange } from './dates';
import {
  classifyDegree,
  DEGREE_CLASSES,
  formatGpa,
  getGrade,
  isPass,
  type GradeScale
} from './grading';
import { getExamPeriod } from './occurrences';
import type { Profile, Records } from './records';
import { listScheduledDates } from './recurrence';
import { filterBySemester, findCurrentSemester } from './semesters';
import { planTarget } from './targets';
import { buildTranscript } from './transcript';

const SNAPSHOT_DAYS = 60;

/** Builds what the assistant may know. It holds no id, email address or notes. */
export function buildSnapshot(records: Records, profile: Profile, now: Date): Snapshot {
  const today = toIsoDate(now);
  const range = { startDate: today, endDate: addDays(today, SNAPSHOT_DAYS) };
  return {
    now: `${today}T${toTimeOfDay(now)}`,
    weekday: getWeekday(today),
    weekStart: profile.weekStart,
    use24h: profile.use24h,
    rangeEndDate: range.endDate,
    ...describeTimetable(records, range),
    ...describeAssessments(records, range, now),
    ...describeGrades(records, profile.gradeScale)
  };
}

function describeTimetable(
  records: Records,
  range: DateRange
): Pick<Snapshot, 'currentSemester' | 'classes' | 'personalEvents'> {
  const semester = findCurrentSemester(records);
  const classes = filterBySemester(records.classEntry, semester).map((entry) => {
    const { courseCode, courseName, lecturer, room, weekday, start, end } = entry;
    const dates = listScheduledDates(entry, semester, range);
    return { courseCode, courseName, lecturer, room, weekday, start, end, dates };
  });
  const personalEvents = records.personalEvent.map((event) => {
    const { kind, title, location, start, end } = event;
    return { kind, title, location, start, end, dates: listScheduledDates(event, null, range) };
  });
  return {
    currentSemester: semester && {
      name: semester.name,
      startDate: semester.startDate,
      endDate: semester.endDate
    },
    classes: sortBy(
      classes,
      ({ weekday }) => weekday,
      ({ start }) => start
    ),
    personalEvents: personalEvents.filter(({ dates }) => dates.length > 0)
  };
}

function describeAssessments(
  records: Records,
  range: DateRange,
  now: Date
): Pick<Snapshot, 'exams' | 'deadlines'> {
  const exams: Snapshot['exams'] = [];
  const deadlines: Snapshot['deadlines'] = [];
  for (const assessment of listAssessments(records)) {
    if (!isUpcoming(assessment, now) || assessment.date > range.endDate) continue;
    const { entity, record, date, at } = assessment;
    if (entity === 'exam') {
      const { start, end } = getExamPeriod(record);
      const { courseCode, title, venue } = record;
      exams.push({ courseCode, title, date, start, end, venue });
    } else {
      const { courseCode, title } = record;
      deadlines.push({ courseCode, title, date, time: toTimeOfDay(at) });
    }
  }
  return { exams, deadlines };
}

function describeGrades(
  records: Records,
  gradeScale: GradeScale
): Pick<Snapshot, 'semesters' | 'cgpa' | 'creditUnits' | 'degreeClass' | 'gpaTargets'> {
  const { semesters, gradedSemesters, countedResults, cgpa, creditUnits } = buildTranscript(
    records,
    gradeScale
  );
  const countedIds = new Set(countedResults.map(({ id }) => id));
  const remainingCreditUnits = gradedSemesters.at(-1)?.creditUnits;
  return {
    semesters: semesters.map((summary) => ({
      name: summary.semester.name,
      gpa: summary.gpa === null ? null : formatGpa(summary.gpa),
      creditUnits: summary.creditUnits,
      results: summary.results.map((result) => ({
        courseCode: result.courseCode,
        courseName: result.courseName,
        creditUnits: result.creditUnits,
        mark: result.mark,
        letter: getGrade(result.mark, gradeScale).letter,
        isPass: isPass(result.mark),
        isCounted: countedIds.has(result.id)
      }))
    })),
    cgpa: cgpa === null ? null : formatGpa(cgpa),
    creditUnits,
    degreeClass: cgpa === null ? null : classifyDegree(cgpa),
    gpaTargets: DEGREE_CLASSES.flatMap(({ name, minCgpa }) => {
      if (!remainingCreditUnits) return [];
      const plan = planTarget(countedResults, { cgpa: minCgpa, remainingCreditUnits }, gradeScale);
      return {
        degreeClass: name,
        creditUnits: remainingCreditUnits,
        requiredGpa: formatGpa(plan.requiredGpa)
      };
    })
  };
}

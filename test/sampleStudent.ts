import sample from '../server/dev/student.json';
import type {
  ClassEntry,
  Deadline,
  Exam,
  PersonalEvent,
  Profile,
  Records
} from '../src/domain/records';
import {
  buildClass,
  buildDeadline,
  buildEvent,
  buildExam,
  buildProfile,
  buildResult,
  buildSemester
} from './factories';

/** Monday 15 March 2027 at 07:30 in Kampala, the time around which the sample is dated. */
export const SAMPLE_NOW = new Date('2027-03-15T07:30:00+03:00');

export const SAMPLE_RECORDS: Records = {
  profile: sample.profile.map((fields) => buildProfile(fields as Partial<Profile>)),
  semester: sample.semester.map((fields) => buildSemester(fields)),
  classEntry: sample.classEntry.map((fields) => buildClass(fields as Partial<ClassEntry>)),
  courseResult: sample.courseResult.map((fields) => buildResult(fields)),
  exam: sample.exam.map((fields) => buildExam(fields as Partial<Exam>)),
  deadline: sample.deadline.map((fields) => buildDeadline(fields as Partial<Deadline>)),
  personalEvent: sample.personalEvent.map((fields) => buildEvent(fields as Partial<PersonalEvent>))
};

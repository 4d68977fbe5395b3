import {
  buildClass,
  buildDeadline,
  buildEvent,
  buildExam,
  buildProfile,
  buildRecords,
  buildResult,
  buildSemester
} from '../../test/factories';

const LONG_TEXT =
  'Advanced Environmental Impact Assessment and Sustainable Infrastructure Planning';
const LONG_CODE = 'WWMM12345678';
const LONG_COURSE = { courseCode: LONG_CODE, courseName: LONG_TEXT };

/** Every text at its limit, in 12-hour time, with overlaps, a cancellation and an overnight shift. */
export const LONGEST_RECORDS = buildRecords({
  profile: [
    buildProfile({ institution: LONG_TEXT, programme: LONG_TEXT, use24h: false, weekStart: 'sun' })
  ],
  semester: [
    buildSemester({
      name: LONG_TEXT.slice(0, 40),
      teachingEndDate: '2027-05-01',
      breaks: [{ name: 'Easter', startDate: '2027-03-26', endDate: '2027-03-29' }]
    })
  ],
  classEntry: [
    buildClass({
      ...LONG_COURSE,
      lecturer: LONG_TEXT,
      room: LONG_TEXT,
      start: '10:00',
      end: '12:30'
    }),
    buildClass({ start: '11:00', end: '13:00', color: '#E0479E', source: 'scan' }),
    buildClass({ start: '08:00', end: '09:00', color: '#E0479E', excludedDates: ['2027-03-15'] }),
    buildClass({ ...LONG_COURSE, room: LONG_TEXT, weekday: 3 }),
    buildClass({ weekday: 4, start: '09:00', end: '09:30', color: '#E0479E' })
  ],
  personalEvent: [
    buildEvent({ title: LONG_TEXT, location: LONG_TEXT, start: '18:00', end: '01:00' })
  ],
  courseResult: [
    buildResult({ ...LONG_COURSE, mark: 44.5, creditUnits: 9.5 }),
    buildResult({ mark: 100 })
  ],
  exam: [
    buildExam({
      courseCode: LONG_CODE,
      title: LONG_TEXT,
      venue: LONG_TEXT,
      notes: LONG_TEXT.repeat(6)
    }),
    buildExam()
  ],
  deadline: [buildDeadline({ title: LONG_TEXT, dueAt: '2027-03-12T20:59:00.000Z' })]
});

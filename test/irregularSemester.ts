import {
  buildClass,
  buildDeadline,
  buildEvent,
  buildExam,
  buildProfile,
  buildRecords,
  buildSemester
} from './factories';

/** A semester with every kind of repeat, a cancellation, a break and a last day of lectures. */
export const IRREGULAR_RECORDS = buildRecords({
  profile: [buildProfile({ classReminderOffsetMin: 10 })],
  semester: [
    buildSemester({
      startDate: '2027-03-15',
      endDate: '2027-04-11',
      teachingEndDate: '2027-04-05',
      breaks: [{ name: 'Easter', startDate: '2027-03-26', endDate: '2027-03-29' }]
    })
  ],
  classEntry: [
    buildClass({ courseCode: 'WEEKLY', excludedDates: ['2027-03-22'] }),
    buildClass({
      courseCode: 'BIWEEKLY',
      weekday: 2,
      recurrence: 'biweekly',
      recurrenceStartDate: '2027-03-16'
    }),
    buildClass({
      courseCode: 'ONCE',
      weekday: 6,
      recurrence: 'once',
      recurrenceStartDate: '2027-03-20'
    }),
    buildClass({ courseCode: 'SHORT', weekday: 3, recurrenceEndDate: '2027-03-24' })
  ],
  personalEvent: [buildEvent({ weekday: 5, start: '18:00', end: '01:00' })],
  exam: [buildExam({ reminderOffsetsMin: [] })],
  deadline: [buildDeadline({ reminderOffsetsMin: [] })]
});

export const IRREGULAR_CLASS_DATES = [
  '2027-03-15 WEEKLY',
  '2027-03-16 BIWEEKLY',
  '2027-03-17 SHORT',
  '2027-03-20 ONCE',
  '2027-03-24 SHORT',
  '2027-03-30 BIWEEKLY',
  '2027-04-05 WEEKLY'
];

import { buildRecords, buildResult, buildSemester } from '../../test/factories';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { buildTranscript, listCgpaHistory } from './transcript';

function buildRetakeTranscript(secondAttempt) {
  const earlier = buildSemester({ id: 'earlier', startDate: '2026-08-10' });
  const firstResults = [45, 72, 72, 72, 72].map((mark, index) =>
    buildResult({ semesterId: earlier.id, courseCode: `C${index}`, mark })
  );
  const courseResult = [...firstResults, buildResult({ courseCode: 'c 0', ...secondAttempt })];
  return buildTranscript(
    buildRecords({ semester: [earlier, buildSemester()], courseResult }),
    'standard'
  );
}

test('a retake replaces the lower attempt in the CGPA', () => {
  expect(buildRetakeTranscript({ mark: 70, isRetake: true }).cgpa).toBe(400);
});

test('without the retake flag both attempts count', () => {
  expect(buildRetakeTranscript({ mark: 70, isRetake: false }).cgpa).toBe(358);
});

test('a retake with a lower mark leaves the first attempt counted', () => {
  expect(buildRetakeTranscript({ mark: 30, isRetake: true }).cgpa).toBe(350);
});

test('semester GPAs keep their own results after a retake', () => {
  const { semesters } = buildRetakeTranscript({ mark: 70, isRetake: true });

  expect(semesters.map(({ gpa }) => gpa)).toEqual([350, 400]);
});

test.each([
  [30, 1],
  [50, 0]
])('a second attempt of %d leaves %d retakes outstanding', (mark, expected) => {
  expect(buildRetakeTranscript({ mark }).outstandingRetakeCount).toBe(expected);
});

test('the sample student has 4.15 over 51 credit units', () => {
  expect(buildTranscript(SAMPLE_RECORDS, 'standard')).toMatchObject({ cgpa: 415, creditUnits: 51 });
});

test('the CGPA history has no point for an empty semester', () => {
  expect(listCgpaHistory(buildTranscript(SAMPLE_RECORDS, 'standard'), 'standard')).toEqual([
    347, 376, 415
  ]);
});

test('a retake changes the CGPA history only from its own semester', () => {
  const transcript = buildRetakeTranscript({ mark: 70, isRetake: true });

  expect(listCgpaHistory(transcript, 'standard')).toEqual([350, 400]);
});

import openApi from '../../../server/openapi.json';
import { checkLength, cleanText, MAX_LENGTHS, parseDecimal } from './fields';

test.each([
  ['79,5', 79.5],
  ['79.5', 79.5],
  [' 82 % ', 82],
  ['0', 0],
  ['', null],
  ['-5', null],
  ['1e2', null],
  ['7 9', null],
  ['1,000.5', null]
])('parses %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('removes stray spaces and control characters', () => {
  expect(cleanText('  Big\u0000 \tLab\n1 ')).toBe('Big Lab 1');
});

test('counts an emoji as one character, as the server does', () => {
  expect(checkLength('📐'.repeat(80))).toBeUndefined();
});

test("the length limits equal the server's", () => {
  const getLimit = (schema, field) => {
    const property = openApi.components.schemas[schema].properties[field];
    return property.maxLength ?? property.anyOf[0].maxLength;
  };

  expect(MAX_LENGTHS).toEqual({
    courseCode: getLimit('Exam-Input', 'courseCode'),
    semesterName: getLimit('Semester-Input', 'name'),
    text: getLimit('Exam-Input', 'venue'),
    profileText: getLimit('Profile-Input', 'institution'),
    notes: getLimit('Exam-Input', 'notes'),
    question: getLimit('AssistantRequest', 'question')
  });
});

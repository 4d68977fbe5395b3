import { i18n } from '../../i18n';
import { normalizeCourseCode } from '../courses';
import { isInRange, type IsoDate } from '../dates';

/** A message for each invalid field, by the field's path. */
export type FormErrors = Record<string, string | undefined>;

/** The server's limits, in code points. A test compares them with the OpenAPI file. */
export const MAX_LENGTHS = {
  courseCode: 12,
  semesterName: 40,
  text: 80,
  profileText: 120,
  notes: 500,
  question: 500
} as const;

const SUPPORTED_DATES = { startDate: '1990-01-01', endDate: '2099-12-31' };

/** Trims `text`, and reduces each run of spaces and control characters to one space. */
export function cleanText(text: string): string {
  return text.replace(/[\s\x00-\x1f]+/g, ' ').trim();
}

export function cleanOptionalText(text: string): string | null {
  return cleanText(text) || null;
}

/** Keeps line breaks. */
export function cleanNotes(text: string): string | null {
  return text.replace(/\x00/g, '').trim() || null;
}

export function countCharacters(text: string): number {
  return [...text].length;
}

/** Reads `79.5`, `79,5` and `79.5%`. Returns null for any other form, or for no text. */
export function parseDecimal(text: string): number | null {
  const digits = /^(\d+[.,]?\d*|[.,]\d+)\s*%?$/.exec(text.trim())?.[1];
  return digits ? Number(digits.replace(',', '.')) : null;
}

function checkCharacterCount(text: string, maxLength: number): string | undefined {
  return countCharacters(text) > maxLength
    ? i18n.t('validation.tooLong', { maxLength })
    : undefined;
}

export function checkLength(
  text: string,
  maxLength: number = MAX_LENGTHS.text
): string | undefined {
  return checkCharacterCount(cleanText(text), maxLength);
}

export function checkRequired(text: string, message: string): string | undefined {
  return cleanText(text) === '' ? message : undefined;
}

export function checkOptionalCourseCode(code: string): string | undefined {
  return checkLength(normalizeCourseCode(code), MAX_LENGTHS.courseCode);
}

export function checkCourseCode(code: string): string | undefined {
  return (
    checkRequired(code, i18n.t('validation.courseCodeRequired')) ?? checkOptionalCourseCode(code)
  );
}

export function checkNotes(text: string): string | undefined {
  return checkCharacterCount(cleanNotes(text) ?? '', MAX_LENGTHS.notes);
}

export function checkDate(date: IsoDate | null): string | undefined {
  return date && !isInRange(date, SUPPORTED_DATES)
    ? i18n.t('validation.dateUnsupported')
    : undefined;
}

export function checkTimeOrder({ start, end }: { start: string; end: string }): string | undefined {
  return end <= start ? i18n.t('validation.timeOrder') : undefined;
}

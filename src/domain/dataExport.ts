import { unparse } from 'papaparse';
import { i18n } from '../i18n';
import { formatPoints, getGrade, type GradeScale } from './grading';
import type { Records } from './records';
import { buildTranscript } from './transcript';

// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

export function buildRecordsJson(records: Records): string {
  return JSON.stringify(records, null, 2);
}

export function buildResultsCsv(records: Records, gradeScale: GradeScale): string {
  const { semesters, countedResults } = buildTranscript(records, gradeScale);
  const data = semesters.flatMap(({ semester, results }) =>
    results.map((result) => {
      const { letter, points } = getGrade(result.mark, gradeScale);
      const counted = i18n.t(countedResults.includes(result) ? 'common.yes' : 'common.no');
      const { courseCode, courseName, creditUnits, mark } = result;
      return [
        semester.name,
        courseCode,
        courseName,
        creditUnits,
        mark,
        letter,
        formatPoints(points),
        counted
      ];
    })
  );
  const fields = i18n.t('settings.export.csvColumns', { returnObjects: true });
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: true });
}

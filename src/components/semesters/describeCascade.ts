import { formatRecordCounts } from '../../domain/formatting';
import type { Records, Semester } from '../../domain/records';
import { filterBySemester } from '../../domain/semesters';
import { i18n } from '../../i18n';

const CASCADED_ENTITIES = ['classEntry', 'courseResult', 'exam', 'deadline'] as const;

/** Says what is deleted together with `semester`. */
export function describeCascade(records: Records, semester: Semester): string {
  const counts = formatRecordCounts(
    CASCADED_ENTITIES.map((entity) => [
      entity,
      filterBySemester<{ semesterId: string }>(records[entity], semester).length
    ])
  );
  return counts ? i18n.t('semesters.deleteMessage', { counts }) : i18n.t('common.deleteMessage');
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assessment } from '../../domain/assessments';
import { addDays, getWeekRange } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { useToday } from '../../hooks/useClock';
import { useSyncControl } from '../../hooks/useManualSync';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { CardList } from '../layout/CardList';
import { AssessmentRow } from './AssessmentRow';

type Props = { assessments: Assessment[]; isPast: boolean; header: ReactElement };

export function AssessmentList({ assessments, isPast, header }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const syncControl = useSyncControl();
  const week = getWeekRange(today, useDisplayPreferences().weekStart);

  function getSectionTitle({ date }: Assessment): string {
    if (isPast) return formatDate(date, 'monthYear');
    if (date < today) return t('exams.status.overdue');
    if (date <= week.endDate) return t('exams.sections.thisWeek');
    return t(date <= addDays(week.endDate, 7) ? 'exams.sections.nextWeek' : 'exams.sections.later');
  }

  return (
    <CardList
      items={assessments}
      header={header}
      getKey={({ record }) => record.id}
      getSectionTitle={getSectionTitle}
      renderItem={(assessment) => <AssessmentRow assessment={assessment} />}
      refreshControl={syncControl}
    />
  );
}

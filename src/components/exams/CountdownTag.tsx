import { useTranslation } from 'react-i18next';
import { isUpcoming, type Assessment } from '../../domain/assessments';
import { countDays, toIsoDate } from '../../domain/dates';
import { useNow } from '../../hooks/useClock';
import { Tag } from '../ui/Tag';

const CAUTION_DAYS = 7;

type Props = { assessment: Assessment };

/** Days left are calendar days: tonight, an exam tomorrow morning reads "Tomorrow". */
export function CountdownTag({ assessment }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const isExam = assessment.entity === 'exam';
  const dayCount = countDays(toIsoDate(now), assessment.date);

  if (!isUpcoming(assessment, now)) {
    return isExam ? (
      <Tag label={t('exams.status.finished')} />
    ) : (
      <Tag tone='positive' label={t('common.done')} />
    );
  }
  if (isExam && assessment.at <= now) return <Tag tone='filled' label={t('today.now')} />;
  if (assessment.at < now) return <Tag tone='danger' label={t('exams.status.overdue')} />;
  if (dayCount <= 1)
    return <Tag tone='danger' label={t(dayCount === 0 ? 'common.today' : 'common.tomorrow')} />;
  return (
    <Tag
      tone={dayCount <= CAUTION_DAYS ? 'caution' : 'neutral'}
      label={t('common.days', { count: dayCount })}
    />
  );
}

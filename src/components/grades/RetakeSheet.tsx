import { useTranslation } from 'react-i18next';
import type { CourseResult } from '../../domain/records';
import { useRecords } from '../../store/PlannerProvider';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';

type Props = { otherAttempt: CourseResult; onAnswer: (isRetake: boolean) => void };

/** Dismissing the question counts both attempts. */
export function RetakeSheet({ otherAttempt: { courseCode, mark, semesterId }, onAnswer }: Props) {
  const { t } = useTranslation();
  const semester = useRecords('semester').find(({ id }) => id === semesterId);
  const title = t('grades.retake.title');
  return (
    <Sheet isOpen onClose={() => onAnswer(false)} title={title} isTitleHidden>
      <EmptyState
        icon='refreshCw'
        hue='amber'
        title={title}
        message={t('grades.retake.message', { courseCode, mark, semester: semester?.name })}
      >
        <Button label={t('grades.retake.countBetter')} onPress={() => onAnswer(true)} />
        <Button
          variant='outline'
          label={t('grades.retake.countBoth')}
          onPress={() => onAnswer(false)}
        />
      </EmptyState>
    </Sheet>
  );
}

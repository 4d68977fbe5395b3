import { useMemo } from 'react';
import { isUpcoming, listAssessments, type Assessment } from '../domain/assessments';
import { useRecords } from '../store/PlannerProvider';
import { useNow } from './useClock';

/** `upcoming` starts with the soonest, and `past` with the most recent. */
export function useAssessments(): { upcoming: Assessment[]; past: Assessment[] } {
  const exam = useRecords('exam');
  const deadline = useRecords('deadline');
  const now = useNow();
  const assessments = useMemo(() => listAssessments({ exam, deadline }), [exam, deadline]);
  return {
    upcoming: assessments.filter((assessment) => isUpcoming(assessment, now)),
    past: assessments.filter((assessment) => !isUpcoming(assessment, now)).reverse()
  };
}

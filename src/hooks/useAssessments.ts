import { useMemo } from 'react';
import { isUpcoming, listAssessments, type Assessment } from '../domain/assessments';
import { usePlanner } from '../store/PlannerProvider';
import { useNow } from './useClock';

/** `upcoming` starts with the soonest, and `past` with the most recent. */
export function useAssessments(): { upcoming: Assessment[]; past: Assessment[] } {
  const { records } = usePlanner();
  const now = useNow();
  const assessments = useMemo(() => listAssessments(records), [records]);
  return {
    upcoming: assessments.filter((assessment) => isUpcoming(assessment, now)),
    past: assessments.filter((assessment) => !isUpcoming(assessment, now)).reverse()
  };
}

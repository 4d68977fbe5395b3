import { useMemo } from 'react';
import { buildTranscript, type Transcript } from '../domain/transcript';
import { useProfile, useRecords } from '../store/PlannerProvider';

export function useTranscript(): Transcript {
  const semester = useRecords('semester');
  const courseResult = useRecords('courseResult');
  const { gradeScale } = useProfile();
  return useMemo(
    () => buildTranscript({ semester, courseResult }, gradeScale),
    [semester, courseResult, gradeScale]
  );
}

import { useMemo } from 'react';
import { buildTranscript, type Transcript } from '../domain/transcript';
import { usePlanner } from '../store/PlannerProvider';

export function useTranscript(): Transcript {
  const { records, profile } = usePlanner();
  return useMemo(() => buildTranscript(records, profile.gradeScale), [records, profile]);
}

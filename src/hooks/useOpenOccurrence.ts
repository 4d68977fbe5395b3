import { useNavigation } from '@react-navigation/native';
import type { Occurrence } from '../domain/occurrences';

export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();
  return ({ entity, record: { id }, startDate }) => {
    if (entity === 'exam') navigation.navigate('ExamEditor', { id });
    else navigation.navigate('ClassEditor', { id, date: startDate });
  };
}

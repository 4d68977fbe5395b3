import { useNavigation } from '@react-navigation/native';
import { findNearestDate } from '../domain/agenda';
import { getWeekRange, toMinutes, type IsoDate } from '../domain/dates';
import type { Semester } from '../domain/records';
import type { Schedule } from '../domain/recurrence';
import { useDisplayPreferences } from '../store/PlannerProvider';
import { useToday } from './useClock';

type ShowEntry = (entry: Schedule, semester: Semester | null, nearDate: IsoDate) => void;

/** Returns a function that closes the open editor and brings a saved entry into view. */
export function useShowInTimetable(): ShowEntry {
  const navigation = useNavigation();
  const { weekStart } = useDisplayPreferences();
  const today = useToday();

  return (entry, semester, nearDate) => {
    const date =
      findNearestDate([entry], semester, getWeekRange(nearDate, weekStart).startDate) ?? nearDate;
    const tabState = navigation.getState()?.routes[0]?.state;
    const tabName = tabState?.routes[tabState.index ?? 0]?.name ?? 'Today';
    if (tabName === 'Today' && date === today) {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    } else {
      const focus = { date, minute: toMinutes(entry.start) };
      navigation.navigate('Tabs', { screen: 'Timetable', params: { focus } }, { pop: true });
    }
  };
}

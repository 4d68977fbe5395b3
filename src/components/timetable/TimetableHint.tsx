import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import { useCurrentClasses, useCurrentSemester } from '../../store/PlannerProvider';
import { describePhase } from '../semesters/describePhase';
import { Notice } from '../ui/Notice';

type Props = { dates: IsoDate[] };

/** Says why `dates` show no classes, and what to do about it. */
export function TimetableHint({ dates }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentSemester = useCurrentSemester();
  const currentClasses = useCurrentClasses();

  if (!currentSemester) {
    const action = {
      label: t('semesters.add'),
      onPress: () => navigation.navigate('SemesterEditor', {})
    };
    return (
      <Notice
        tone='accent'
        icon='layers'
        message={t('timetable.hints.noSemester')}
        action={action}
      />
    );
  }
  if (currentClasses.length === 0) {
    return <Notice tone='accent' icon='calendarDays' message={t('timetable.hints.noClasses')} />;
  }
  const reasons = dates.map((date) => describePhase(currentSemester, date));
  return <Notice tone='neutral' icon='calendarX' message={reasons.find(Boolean) ?? null} />;
}

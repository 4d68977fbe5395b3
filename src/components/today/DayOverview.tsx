import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findFeaturedClass, findNextClassDay, isActiveClass } from '../../domain/agenda';
import { countDays, getMinuteOfDay, type IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { listOccurrences } from '../../domain/occurrences';
import { useNow } from '../../hooks/useClock';
import { useSyncControl } from '../../hooks/useManualSync';
import { useAllRecords, useCurrentCourses, useCurrentSemester } from '../../store/PlannerProvider';
import { RowList, type RowSection } from '../layout/RowList';
import { NoSemesterState } from '../semesters/NoSemesterState';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ClassHero } from './ClassHero';
import { listAgendaRows } from './listAgendaRows';
import { NoClassesCard } from './NoClassesCard';
import { useUpcomingRows } from './useUpcomingRows';

type Props = { today: IsoDate };

export function DayOverview({ today }: Props) {
  const { t } = useTranslation();
  const records = useAllRecords();
  const currentSemester = useCurrentSemester();
  const courses = useCurrentCourses();
  const syncControl = useSyncControl();
  const minuteOfDay = getMinuteOfDay(useNow());
  const occurrences = useMemo(
    () => listOccurrences(records, { startDate: today, endDate: today }),
    [records, today]
  );
  const featuredClass = findFeaturedClass(occurrences, minuteOfDay);
  const hasClassLeft = featuredClass !== null;
  const nextClassDay = useMemo(
    () => (hasClassLeft ? null : findNextClassDay(records, today)),
    [hasClassLeft, records, today]
  );
  const upcomingRows = useUpcomingRows(today);

  function renderSummary() {
    if (!currentSemester) return <NoSemesterState />;
    if (featuredClass) return <ClassHero occurrence={featuredClass} minuteOfDay={minuteOfDay} />;
    if (!occurrences.some(isActiveClass))
      return <NoClassesCard semester={currentSemester} today={today} />;
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon='check' hue='green' size='medium' />}
          {...t('today.done', { returnObjects: true })}
        />
      </RowGroup>
    );
  }

  const sections: RowSection[] = [
    {
      key: 'today',
      title: t('today.yourDay'),
      data: listAgendaRows(occurrences, courses, minuteOfDay)
    }
  ];
  if (nextClassDay) {
    const { date } = nextClassDay;
    const day = countDays(today, date) === 1 ? t('common.tomorrow') : formatDate(date, 'long');
    sections.push({
      key: 'nextClassDay',
      title: t('today.nextClasses', { day }),
      data: listAgendaRows(nextClassDay.occurrences, courses)
    });
  }
  if (currentSemester) {
    sections.push({ key: 'upcoming', title: t('today.upcoming.title'), data: upcomingRows });
  }

  return <RowList header={renderSummary()} sections={sections} refreshControl={syncControl} />;
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findFeaturedClass, findNextClassDate, isActiveClass } from '../../domain/agenda';
import { countDays, getMinuteOfDay, type IsoDate } from '../../domain/dates';
import { formatDate } from '../../domain/formatting';
import { listOccurrences } from '../../domain/occurrences';
import { useNow } from '../../hooks/useClock';
import { useAllRecords, useCurrentSemester } from '../../store/PlannerProvider';
import { NoSemesterState } from '../semesters/NoSemesterState';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { AgendaList } from './AgendaList';
import { ClassHero } from './ClassHero';
import { NoClassesCard } from './NoClassesCard';

type Props = { today: IsoDate };

export function DayOverview({ today }: Props) {
  const { t } = useTranslation();
  const records = useAllRecords();
  const currentSemester = useCurrentSemester();
  const minuteOfDay = getMinuteOfDay(useNow());
  const occurrences = useMemo(
    () => listOccurrences(records, { startDate: today, endDate: today }),
    [records, today]
  );
  const featuredClass = findFeaturedClass(occurrences, minuteOfDay);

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

  return (
    <>
      {renderSummary()}
      {occurrences.length > 0 && (
        <AgendaList
          title={t('today.yourDay')}
          occurrences={occurrences}
          minuteOfDay={minuteOfDay}
        />
      )}
      {!featuredClass && <NextClassDay today={today} />}
    </>
  );
}

function NextClassDay({ today }: Props) {
  const { t } = useTranslation();
  const records = useAllRecords();
  const occurrences = useMemo(() => {
    const date = findNextClassDate(records, today);
    return date ? listOccurrences(records, { startDate: date, endDate: date }) : [];
  }, [records, today]);

  const date = occurrences[0]?.date;
  if (!date) return null;
  const day = countDays(today, date) === 1 ? t('common.tomorrow') : formatDate(date, 'long');
  return <AgendaList title={t('today.nextClasses', { day })} occurrences={occurrences} />;
}

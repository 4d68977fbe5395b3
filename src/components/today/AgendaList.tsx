import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { findFeaturedClass, findFreeGaps } from '../../domain/agenda';
import { formatDuration } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { useCurrentCourses } from '../../store/PlannerProvider';
import { describeOccurrence } from '../timetable/describeOccurrence';
import { IconText } from '../ui/IconText';
import { Section } from '../ui/Section';
import { AgendaItem } from './AgendaItem';
import { AgendaGap } from './AgendaRow';

type Props = {
  title: string;
  occurrences: Occurrence[];
  /** The current time, when the list is today's. */
  minuteOfDay?: number;
};

export function AgendaList({ title, occurrences, minuteOfDay = Infinity }: Props) {
  const { t } = useTranslation();
  const currentCourses = useCurrentCourses();
  const freeGaps = findFreeGaps(occurrences);
  const nextClass = findFeaturedClass(
    occurrences.filter(({ startMinute }) => startMinute > minuteOfDay),
    minuteOfDay
  );

  return (
    <Section title={title}>
      {occurrences.map((occurrence) => {
        const { key, startMinute, endMinute } = occurrence;
        const freeMinutes = freeGaps.get(key);
        return (
          <Fragment key={key}>
            {freeMinutes !== undefined && (
              <AgendaGap>
                <IconText
                  icon='coffee'
                  text={t('today.freeFor', { duration: formatDuration(freeMinutes) })}
                />
              </AgendaGap>
            )}
            <AgendaItem
              occurrence={occurrence}
              text={describeOccurrence(occurrence, currentCourses)}
              isNow={startMinute <= minuteOfDay && minuteOfDay < endMinute}
              isNext={occurrence === nextClass}
            />
          </Fragment>
        );
      })}
    </Section>
  );
}

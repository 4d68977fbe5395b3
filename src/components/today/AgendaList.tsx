import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { findFeaturedClass, findFreeGaps } from '../../domain/agenda';
import { formatDuration } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useCurrentCourses, useProfile } from '../../store/PlannerProvider';
import { getSolidColor } from '../../theme/colors';
import { buildOccurrenceLabel, describeOccurrence } from '../timetable/describeOccurrence';
import { Stripes } from '../timetable/Stripes';
import { Column } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { AgendaGap, AgendaRow } from './AgendaRow';

type Props = {
  title: string;
  occurrences: Occurrence[];
  /** The current time, when the list is today's. */
  minuteOfDay?: number;
};

export function AgendaList({ title, occurrences, minuteOfDay = Infinity }: Props) {
  const { t } = useTranslation();
  const currentCourses = useCurrentCourses();
  const profile = useProfile();
  const openOccurrence = useOpenOccurrence();
  const freeGaps = findFreeGaps(occurrences);
  const nextClass = findFeaturedClass(
    occurrences.filter(({ startMinute }) => startMinute > minuteOfDay),
    minuteOfDay
  );

  function renderTags(occurrence: Occurrence) {
    const { entity, isCancelled, hasOverlap, startMinute, endMinute } = occurrence;
    if (isCancelled) return <Tag label={t('timetable.cancelled')} />;
    return (
      <Column gap='xs' align='flex-end'>
        {startMinute <= minuteOfDay && minuteOfDay < endMinute && (
          <Tag tone='filled' label={t('today.now')} />
        )}
        {occurrence === nextClass && <Tag tone='filled' label={t('today.next')} />}
        {entity === 'exam' && <Tag tone='danger' label={t('exams.kinds.exam')} />}
        {hasOverlap && <Tag tone='caution' icon='triangleAlert' label={t('today.clash')} />}
      </Column>
    );
  }

  return (
    <Section title={title}>
      {occurrences.map((occurrence) => {
        const { key, start, end, isCancelled } = occurrence;
        const text = describeOccurrence(occurrence, currentCourses);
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
            <Touchable
              aria-label={buildOccurrenceLabel(occurrence, text, profile.use24h)}
              onPress={() => openOccurrence(occurrence)}
            >
              <AgendaRow
                {...text}
                start={start}
                end={end}
                isCancelled={isCancelled}
                tag={renderTags(occurrence)}
              >
                {occurrence.entity === 'exam' && <Stripes color={getSolidColor(text.hue)} />}
              </AgendaRow>
            </Touchable>
          </Fragment>
        );
      })}
    </Section>
  );
}

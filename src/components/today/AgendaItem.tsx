import { memo } from 'react';
import { StyleSheet } from 'react-native';
import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/formatting';
import type { Occurrence } from '../../domain/occurrences';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { getSolidColor } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { buildOccurrenceLabel, type OccurrenceText } from '../timetable/describeOccurrence';
import { Stripes } from '../timetable/Stripes';
import { Column } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { AgendaGap, AgendaRow } from './AgendaRow';

type Props = {
  occurrence: Occurrence;
  text: OccurrenceText;
  /** The free time before the entry, if it is long enough to show. */
  freeMinutes: number | undefined;
  isFirst: boolean;
  isNow: boolean;
  isNext: boolean;
};

// Props are compared by value, because each save rebuilds all occurrences.
export const AgendaItem = memo(function AgendaItem({
  occurrence,
  text,
  freeMinutes,
  isFirst,
  isNow,
  isNext
}: Props) {
  const { t } = useTranslation();
  const { use24h } = useDisplayPreferences();
  const openOccurrence = useOpenOccurrence();
  const { entity, start, end, isCancelled, hasOverlap } = occurrence;

  const tags = isCancelled ? (
    <Tag label={t('timetable.cancelled')} />
  ) : (
    <Column gap='xs' align='flex-end'>
      {isNow && <Tag tone='filled' label={t('today.now')} />}
      {isNext && <Tag tone='filled' label={t('today.next')} />}
      {entity === 'exam' && <Tag tone='danger' label={t('exams.kinds.exam')} />}
      {hasOverlap && <Tag tone='caution' icon='triangleAlert' label={t('today.clash')} />}
    </Column>
  );

  return (
    <Column gap='sm' style={!isFirst && styles.spaced}>
      {freeMinutes !== undefined && (
        <AgendaGap>
          <IconText
            icon='coffee'
            text={t('today.freeFor', { duration: formatDuration(freeMinutes) })}
          />
        </AgendaGap>
      )}
      <Touchable
        aria-label={buildOccurrenceLabel(occurrence, text, use24h)}
        onPress={() => openOccurrence(occurrence)}
      >
        <AgendaRow {...text} start={start} end={end} isCancelled={isCancelled} tag={tags}>
          {entity === 'exam' && <Stripes color={getSolidColor(text.hue)} />}
        </AgendaRow>
      </Touchable>
    </Column>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  spaced: { paddingTop: spacing.sm }
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { findOverlappingExam, type Assessment } from '../../domain/assessments';
import { toTimeOfDay } from '../../domain/dates';
import { formatDate, formatTime, formatTimeRange } from '../../domain/formatting';
import { getExamPeriod } from '../../domain/occurrences';
import { createUpsert, type Deadline } from '../../domain/records';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useDisplayPreferences, useRecords } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import { minHeights, spacing } from '../../theme/tokens';
import { Checkbox } from '../ui/Checkbox';
import { CodeAndTime, DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Tag, TagGroup } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { CountdownTag } from './CountdownTag';
import { DateTile } from './DateTile';

type Props = { assessment: Assessment };

// Props are compared by value, because a save or a clock tick rebuilds all assessments.
export const AssessmentRow = memo(function AssessmentRow({ assessment }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { use24h } = useDisplayPreferences();
  const exams = useRecords('exam');
  const { saveEdits, saveError } = useSaveEdits();
  const { entity, record, date, at } = assessment;
  const { id, title, courseCode, reminderOffsetsMin } = record;

  const isExam = entity === 'exam';
  const time = isExam
    ? formatTimeRange(getExamPeriod(record), use24h)
    : formatTime(toTimeOfDay(at), use24h);
  const overlappingExam = isExam ? findOverlappingExam(record, exams) : undefined;

  function toggleCompleted(deadline: Deadline) {
    const completedAt = deadline.completedAt ? null : clock.now().toISOString();
    return saveEdits([createUpsert('deadline', { ...deadline, completedAt })]);
  }

  return (
    <Column>
      <Row>
        <Column fill>
          <ListRow
            leading={<DateTile date={date} courseCode={courseCode} />}
            title={title}
            trailing={<CountdownTag assessment={assessment} />}
            onPress={() => navigation.navigate('ExamEditor', { id })}
          >
            <CodeAndTime
              code={courseCode === title ? null : courseCode}
              time={`${formatDate(date, 'shortWeekday')} ${time}`}
            />
            <DetailRow>
              {isExam ? (
                <IconText icon='mapPin' text={record.venue} numberOfLines={1} />
              ) : (
                <IconText icon='flag' text={t('exams.kinds.deadline')} />
              )}
              {reminderOffsetsMin.length > 0 && (
                <IconText icon='bell' text={String(reminderOffsetsMin.length)} />
              )}
            </DetailRow>
            <TagGroup>
              {overlappingExam && (
                <Tag
                  tone='caution'
                  icon='triangleAlert'
                  label={t('common.overlapsCourse', { courseCode: overlappingExam.courseCode })}
                />
              )}
            </TagGroup>
          </ListRow>
        </Column>
        {!isExam && (
          <Touchable
            role='checkbox'
            aria-label={t('exams.markDone', { title })}
            aria-checked={record.completedAt !== null}
            onPress={() => toggleCompleted(record)}
            style={styles.checkbox}
          >
            <Checkbox isChecked={record.completedAt !== null} isRound />
          </Touchable>
        )}
      </Row>
      <Notice message={saveError} />
    </Column>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  checkbox: {
    width: minHeights.input,
    marginLeft: -spacing.md,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center'
  }
});

import { StyleSheet } from 'react-native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Course } from '../../domain/courses';
import { toInstant } from '../../domain/dates';
import type { AssessmentFormValues } from '../../domain/forms/assessmentForm';
import { countCharacters, MAX_LENGTHS } from '../../domain/forms/fields';
import { useCurrentCourses } from '../../store/PlannerProvider';
import { CourseFields } from '../form/CourseFields';
import { DateField, TimeField, TimeRangeFields } from '../form/DateTimeFields';
import { TextField } from '../form/TextField';
import { ReminderOffsetsField } from './ReminderOffsetsField';

export function AssessmentFields() {
  const { t } = useTranslation();
  const currentCourses = useCurrentCourses();
  const { control } = useFormContext<AssessmentFormValues>();
  const [entity, date, start, dueTime, notes] = useWatch({
    control,
    name: ['entity', 'date', 'start', 'dueTime', 'notes']
  });
  const isExam = entity === 'exam';

  function getCourseValues(course: Course | undefined): Record<string, string> {
    return isExam ? { title: course?.courseName ?? '' } : {};
  }

  return (
    <>
      <CourseFields
        label={t('exams.fields.course')}
        courses={currentCourses}
        getCourseValues={getCourseValues}
      >
        <TextField name='title' label={t('common.title')} autoCapitalize='sentences' />
      </CourseFields>
      <DateField
        name='date'
        label={t(isExam ? 'common.date' : 'exams.fields.dueDate')}
        dateStyle='full'
      />
      {isExam ? (
        <TimeRangeFields />
      ) : (
        <TimeField name='dueTime' label={t('exams.fields.dueTime')} />
      )}
      {isExam && (
        <TextField
          name='venue'
          label={t('exams.fields.venue')}
          autoCorrect={false}
          nextName='notes'
        />
      )}
      <TextField
        name='notes'
        label={t('exams.fields.notes')}
        hint={`${countCharacters(notes)}/${MAX_LENGTHS.notes}`}
        autoCapitalize='sentences'
        multiline
        style={styles.notes}
      />
      <ReminderOffsetsField at={toInstant(date, isExam ? start : dueTime)} />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 84, textAlignVertical: 'top' }
});

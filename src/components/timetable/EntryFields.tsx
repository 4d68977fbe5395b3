import { useTranslation } from 'react-i18next';
import { pickUnusedColor, type Course, type CourseIndex } from '../../domain/courses';
import { CourseFields } from '../form/CourseFields';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { ColorField } from './ColorField';
import { ScheduleFields } from './ScheduleFields';
import { useWatch } from 'react-hook-form';
import type { EntryFormValues } from '../../domain/forms/entryForm';
import { Notice } from '../ui/Notice';

type Props = { courses: CourseIndex; defaultColor?: string };

export function ClassFields({ courses, defaultColor = pickUnusedColor(courses) }: Props) {
  const { t } = useTranslation();

  function getCourseValues(course: Course | undefined) {
    return {
      courseName: course?.courseName ?? '',
      lecturer: course?.lecturer ?? '',
      color: course?.color ?? defaultColor
    };
  }

  return (
    <>
      <CourseFields
        label={t('common.courseCode')}
        courses={courses}
        getCourseValues={getCourseValues}
      >
        <TextField name='courseName' label={t('common.courseName')} nextName='lecturer' />
      </CourseFields>
      <FieldPair>
        <TextField
          name='lecturer'
          label={t('timetable.fields.lecturer')}
          autoCorrect={false}
          nextName='room'
        />
        <TextField name='room' label={t('timetable.fields.room')} autoCorrect={false} />
      </FieldPair>
      <ScheduleFields openEndText={t('timetable.fields.untilSemesterEnds')} />
      <ColorField />
    </>
  );
}

export function EventFields() {
  const { t } = useTranslation();
  const [start, end] = useWatch<EntryFormValues, ['start', 'end']>({ name: ['start', 'end'] });
  return (
    <>
      <TextField
        name='title'
        label={t('common.title')}
        autoCapitalize='sentences'
        nextName='location'
      />
      <TextField name='location' label={t('timetable.fields.location')} />
      <ScheduleFields openEndText={t('timetable.fields.noLastDate')} />
      {end < start && (
        <Notice tone='neutral' icon='sunMoon' message={t('timetable.fields.endsNextDay')} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { indexCourses, normalizeCourseCode } from '../../domain/courses';
import { CREDIT_UNIT_RANGE } from '../../domain/forms/resultForm';
import { useRecords } from '../../store/PlannerProvider';
import { CourseFields } from '../form/CourseFields';
import { FieldPair } from '../form/FieldPair';
import { StepperField } from '../form/StepperField';
import { TextField } from '../form/TextField';

type Props = { semesterId: string };

/** Offers the semester's timetable courses that have no result yet. */
export function ResultFields({ semesterId }: Props) {
  const { t } = useTranslation();
  const classEntry = useRecords('classEntry');
  const courseResult = useRecords('courseResult');
  const gradedCodes = courseResult
    .filter((result) => result.semesterId === semesterId)
    .map(({ courseCode }) => normalizeCourseCode(courseCode));
  const ungradedClasses = classEntry.filter(
    (entry) =>
      entry.semesterId === semesterId &&
      !gradedCodes.includes(normalizeCourseCode(entry.courseCode))
  );

  return (
    <>
      <CourseFields
        label={t('common.courseCode')}
        courses={indexCourses(ungradedClasses)}
        getCourseValues={(course) => ({ courseName: course?.courseName ?? '' })}
      >
        <TextField name='courseName' label={t('common.courseName')} nextName='mark' />
      </CourseFields>
      <FieldPair>
        <TextField name='mark' label={t('grades.editor.mark')} inputMode='decimal' />
        <StepperField
          name='creditUnits'
          label={t('grades.editor.creditUnits')}
          range={CREDIT_UNIT_RANGE}
        />
      </FieldPair>
    </>
  );
}

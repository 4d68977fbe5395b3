import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { findCourse, searchCourses, type Course, type CourseIndex } from '../../domain/courses';
import { Chip, ChipStrip } from '../ui/Chip';
import { Column } from '../ui/Flex';
import { FieldPair } from './FieldPair';
import { TextField } from './TextField';

type Props = {
  label: string;
  courses: CourseIndex;
  /** Returns the values that `course` implies for other fields, or their defaults without one. */
  getCourseValues: (course: Course | undefined) => Record<string, string>;
  /** The field beside the code. */
  children: ReactElement<{ name: string }>;
};

/** The `courseCode` field, which suggests known courses and fills in their details. */
export function CourseFields({ label, courses, getCourseValues, children }: Props) {
  const { getValues, setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const courseCode: string = useWatch({ name: 'courseCode' });
  const course = findCourse(courses, courseCode);
  const suggestions = course ? [] : searchCourses(courses, courseCode);

  function changeCode(text: string) {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const previousValues = getCourseValues(course);
    for (const [name, value] of Object.entries(getCourseValues(findCourse(courses, text)))) {
      const isUntouched = getValues(name) === '' || getValues(name) === previousValues[name];
      if (isUntouched) setValue(name, value, options);
    }
    setValue('courseCode', text, options);
  }

  return (
    <Column gap='xs'>
      <FieldPair isFirstNarrow>
        <TextField
          name='courseCode'
          label={label}
          nextName={children.props.name}
          autoCapitalize='characters'
          autoCorrect={false}
          onChangeText={changeCode}
        />
        {children}
      </FieldPair>
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.courseCode}
              label={suggestion.courseCode}
              onPress={() => changeCode(suggestion.courseCode)}
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

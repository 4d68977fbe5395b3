import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssessmentFields } from '../../components/exams/AssessmentFields';
import { ReminderNotice } from '../../components/exams/ReminderNotice';
import { SegmentedField } from '../../components/form/SegmentedField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { getLastUsedOffsets, toAssessment } from '../../domain/assessments';
import { addDays, toInstant } from '../../domain/dates';
import {
  buildAssessmentEdit,
  createAssessmentValues,
  toAssessmentValues,
  validateAssessmentForm,
  type AssessmentFormValues
} from '../../domain/forms/assessmentForm';
import { createDelete, type Deadline, type Exam } from '../../domain/records';
import { findSemesterForDate } from '../../domain/semesters';
import { useToday } from '../../hooks/useClock';
import { useEditor } from '../../hooks/useEditor';
import { useAllRecords, useCurrentCourses, useCurrentSemester } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

const ENTITIES = ['exam', 'deadline'] as const;

export function ExamEditorScreen({ route: { params } }: ScreenProps<'ExamEditor'>) {
  const records = useAllRecords();
  return (
    <RecordLoader id={params.id} records={[...records.exam, ...records.deadline]}>
      {(record) => <AssessmentEditor record={record} initialEntity={params.entity ?? 'exam'} />}
    </RecordLoader>
  );
}

type Props = { record: Exam | Deadline | undefined; initialEntity: AssessmentFormValues['entity'] };

function AssessmentEditor({ record, initialEntity }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, createId } = useServices();
  const records = useAllRecords();
  const currentSemester = useCurrentSemester();
  const currentCourses = useCurrentCourses();
  const blankValues = createAssessmentValues(
    addDays(useToday(), 1),
    getLastUsedOffsets(records[initialEntity])
  );
  const editor = useEditor(
    record ? toAssessmentValues(toAssessment(record)) : { ...blankValues, entity: initialEntity },
    validateAssessmentForm
  );
  const entity = useWatch({ control: editor.form.control, name: 'entity' });

  async function saveAssessment(values: AssessmentFormValues) {
    if (!currentSemester) return;
    const ids = {
      id: record?.id ?? createId(),
      semesterId:
        record?.semesterId ?? findSemesterForDate(records.semester, currentSemester, values.date).id
    };
    const params = {
      isPast: entity === 'exam' && toInstant(values.date, values.end) <= clock.now()
    };
    const showInList = () =>
      navigation.navigate('Tabs', { screen: 'Exams', params }, { pop: true });
    await editor.saveAndClose(
      [buildAssessmentEdit(values, ids, currentCourses)],
      record ? undefined : showInList
    );
  }

  const deletion = record && {
    title: t('common.deleteTitle', { name: record.title }),
    message: t('exams.deleteMessage'),
    confirmLabel: t(`exams.editor.${entity}.delete`),
    onConfirm: () => editor.saveAndClose([createDelete(entity, record.id)])
  };

  return (
    <EditorLayout
      title={t(`exams.editor.${entity}.${record ? 'edit' : 'add'}`)}
      editor={editor}
      onSave={saveAssessment}
      isSaveDisabled={!currentSemester}
      deletion={deletion}
    >
      {!record && (
        <SegmentedField
          name='entity'
          label={t('common.type')}
          options={ENTITIES.map((value) => ({ value, label: t(`exams.kinds.${value}`) }))}
        />
      )}
      {currentSemester ? <AssessmentFields /> : <NoSemesterState />}
      <ReminderNotice />
    </EditorLayout>
  );
}

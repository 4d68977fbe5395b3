import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateTimeFields';
import { ToggleField } from '../../components/form/ToggleField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { BreakFields } from '../../components/semesters/BreakFields';
import { describeCascade } from '../../components/semesters/describeCascade';
import { SemesterFields } from '../../components/semesters/SemesterFields';
import {
  proposeSemesterValues,
  toSemester,
  validateSemesterForm,
  type SemesterFormValues
} from '../../domain/forms/semesterForm';
import { createDelete, createUpsert, type Semester } from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useEditor } from '../../hooks/useEditor';
import {
  useAllRecords,
  useCurrentSemester,
  useProfile,
  useRecords
} from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

export function SemesterEditorScreen({ route }: ScreenProps<'SemesterEditor'>) {
  return (
    <RecordLoader id={route.params.id} records={useRecords('semester')}>
      {(semester) => <SemesterEditor semester={semester} />}
    </RecordLoader>
  );
}

type Values = SemesterFormValues & { isCurrent: boolean };

type Props = { semester: Semester | undefined };

function SemesterEditor({ semester }: Props) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const records = useAllRecords();
  const profile = useProfile();
  const currentSemester = useCurrentSemester();
  const today = useToday();
  const hasOtherCurrent = currentSemester !== null && currentSemester.id !== semester?.id;
  // A new semester takes over from one that has ended.
  const isCurrent = !hasOtherCurrent || (!semester && currentSemester.endDate < today);
  const editor = useEditor<Values>(
    { ...(semester ?? proposeSemesterValues(records.semester, today)), isCurrent },
    validateSemesterForm
  );
  const endDate = useWatch({ control: editor.form.control, name: 'endDate' });

  function saveSemester(values: Values) {
    const order = Math.max(-1, ...records.semester.map((other) => other.order)) + 1;
    const draft = toSemester(values, semester ?? { id: createId(), order });
    const currentSemesterId = values.isCurrent ? draft.id : (currentSemester?.id ?? null);
    const edits = [createUpsert('semester', draft)];
    if (currentSemesterId !== profile.currentSemesterId) {
      edits.push(createUpsert('profile', { ...profile, currentSemesterId }));
    }
    return editor.saveAndClose(edits);
  }

  const deletion = semester && {
    title: t('common.deleteTitle', { name: semester.name }),
    message: describeCascade(records, semester),
    confirmLabel: t('semesters.delete'),
    onConfirm: () => editor.saveAndClose([createDelete('semester', semester.id)])
  };

  return (
    <EditorLayout
      title={t(semester ? 'semesters.edit' : 'semesters.add')}
      editor={editor}
      onSave={saveSemester}
      deletion={deletion}
    >
      <SemesterFields />
      <DateField
        name='teachingEndDate'
        label={t('semesters.fields.teachingEndDate')}
        dateStyle='full'
        whenEmpty={{ text: t('semesters.fields.sameAsEnd'), initialDate: endDate }}
      />
      {hasOtherCurrent && (
        <ToggleField
          name='isCurrent'
          label={t('semesters.fields.isCurrent')}
          description={t('semesters.fields.isCurrentDescription')}
        />
      )}
      <BreakFields />
    </EditorLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ClassFields } from '../../components/timetable/EntryFields';
import { indexCourses } from '../../domain/courses';
import {
  createEntryValues,
  toClassEntry,
  toEntryValues,
  validateEntryForm,
  type EntryFormValues
} from '../../domain/forms/entryForm';
import { replaceProposal } from '../../domain/scanReview';
import { useToday } from '../../hooks/useClock';
import { useEditor } from '../../hooks/useEditor';
import { useCurrentClasses, useCurrentSemester } from '../../store/PlannerProvider';
import type { ScreenProps } from '../types';

export function ScanRowEditorScreen({ navigation, route }: ScreenProps<'ScanRowEditor'>) {
  const { proposals, proposal } = route.params;
  const { t } = useTranslation();
  const currentClasses = useCurrentClasses();
  const currentSemester = useCurrentSemester();
  const editor = useEditor(
    toEntryValues(proposal, createEntryValues(useToday(), proposal.color)),
    (values) => validateEntryForm(values, currentSemester)
  );
  const otherCourses = indexCourses([
    ...currentClasses,
    ...proposals.filter(({ id }) => id !== proposal.id)
  ]);

  function returnToReview(values: EntryFormValues) {
    const edited = replaceProposal(proposals, toClassEntry(values, proposal));
    editor.closeScreen(() => navigation.popTo('ScanReview', { proposals: edited }));
  }

  return (
    <EditorLayout title={t('timetable.editor.class.edit')} editor={editor} onSave={returnToReview}>
      <ClassFields courses={otherCourses} defaultColor={proposal.color} />
    </EditorLayout>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../components/form/ToggleField';
import { GradePreview } from '../../components/grades/GradePreview';
import { ResultFields } from '../../components/grades/ResultFields';
import { RetakeSheet } from '../../components/grades/RetakeSheet';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Notice } from '../../components/ui/Notice';
import { normalizeCourseCode } from '../../domain/courses';
import {
  buildResultEdits,
  findOtherAttempts,
  toCourseResult,
  toResultValues,
  validateResultForm
} from '../../domain/forms/resultForm';
import { createDelete, type CourseResult } from '../../domain/records';
import { useEditor } from '../../hooks/useEditor';
import { useRecords } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

export function ResultEditorScreen({ route: { params } }: ScreenProps<'ResultEditor'>) {
  return (
    <RecordLoader id={params.id} records={useRecords('courseResult')}>
      {(result) => <ResultEditor result={result} semesterId={params.semesterId} />}
    </RecordLoader>
  );
}

type NextStep = 'close' | 'addAnother';

type Props = { result: CourseResult | undefined; semesterId: string };

function ResultEditor({ result, semesterId }: Props) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const allResults = useRecords('courseResult');
  const editor = useEditor(toResultValues(result, allResults), validateResultForm);
  const { form } = editor;
  // Set while the retake question is open.
  const [deferredStep, setDeferredStep] = useState<NextStep | null>(null);
  const [lastSavedName, setLastSavedName] = useState<string | null>(null);

  const courseCode = normalizeCourseCode(useWatch({ control: form.control, name: 'courseCode' }));
  const otherAttempts = findOtherAttempts({ courseCode, semesterId }, allResults);
  const [otherAttempt] = otherAttempts;
  const wasAsked = result !== undefined && normalizeCourseCode(result.courseCode) === courseCode;

  async function saveResult(isRetake: boolean, nextStep: NextStep) {
    setDeferredStep(null);
    const values = { ...form.getValues(), isRetake };
    const draft = toCourseResult(values, { id: result?.id ?? createId(), semesterId });
    const edits = buildResultEdits(draft, allResults);
    if (nextStep === 'close') return editor.saveAndClose(edits);
    if (!(await editor.saveEdits(edits))) return;
    form.reset({ ...toResultValues(undefined, []), creditUnits: values.creditUnits });
    setLastSavedName(draft.courseName);
  }

  async function requestSave(nextStep: NextStep) {
    if (wasAsked) await saveResult(form.getValues('isRetake'), nextStep);
    else if (otherAttempts.some(({ isRetake }) => isRetake)) await saveResult(true, nextStep);
    else if (otherAttempt) setDeferredStep(nextStep);
    else await saveResult(false, nextStep);
  }

  const deletion = result && {
    title: t('common.deleteTitle', { name: result.courseName }),
    message: t('grades.editor.deleteMessage'),
    confirmLabel: t('grades.editor.delete'),
    onConfirm: () => editor.saveAndClose([createDelete('courseResult', result.id)])
  };

  return (
    <EditorLayout
      title={t(result ? 'grades.editor.edit' : 'grades.editor.add')}
      editor={editor}
      onSave={() => requestSave('close')}
      deletion={deletion}
      secondaryButton={{
        label: t('grades.editor.addAnother'),
        onPress: form.handleSubmit(() => requestSave('addAnother'))
      }}
    >
      <Notice
        tone='positive'
        icon='check'
        message={lastSavedName && t('grades.editor.saved', { name: lastSavedName })}
      />
      <GradePreview />
      <ResultFields semesterId={semesterId} />
      {wasAsked && otherAttempt && (
        <ToggleField
          name='isRetake'
          label={t('grades.retake.tag')}
          description={t('grades.retake.countBetter')}
        />
      )}
      {deferredStep && otherAttempt && (
        <RetakeSheet
          otherAttempt={otherAttempt}
          onAnswer={(isRetake) => saveResult(isRetake, deferredStep)}
        />
      )}
    </EditorLayout>
  );
}

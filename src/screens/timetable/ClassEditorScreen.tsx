import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { EntryActions } from '../../components/timetable/EntryActions';
import { ClassFields, EventFields } from '../../components/timetable/EntryFields';
import { IconText } from '../../components/ui/IconText';
import { indexCourses, pickUnusedColor } from '../../domain/courses';
import {
  buildClassEdits,
  copyToWeekday,
  createEntryValues,
  toClassEntry,
  toEntryValues,
  toPersonalEvent,
  toSchedule,
  validateEntryForm,
  type EntryFormValues,
  type EntryKind
} from '../../domain/forms/entryForm';
import {
  createDelete,
  createUpsert,
  type ClassEntry,
  type Edit,
  type PersonalEvent
} from '../../domain/records';
import { useToday } from '../../hooks/useClock';
import { useEditor } from '../../hooks/useEditor';
import { useShowInTimetable } from '../../hooks/useShowInTimetable';
import { toggleItem } from '../../lib/collections';
import { useAllRecords, useCurrentClasses, useCurrentSemester } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

const KINDS: EntryKind[] = ['class', 'work', 'personal'];

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>) {
  const records = useAllRecords();
  return (
    <RecordLoader id={route.params.id} records={[...records.classEntry, ...records.personalEvent]}>
      {(entry) => <EntryEditor {...route.params} entry={entry} />}
    </RecordLoader>
  );
}

type Props = ScreenProps<'ClassEditor'>['route']['params'] & {
  entry: ClassEntry | PersonalEvent | undefined;
};

function EntryEditor({ entry, startMinute, ...params }: Props) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const currentSemester = useCurrentSemester();
  const currentClasses = useCurrentClasses();
  const showInTimetable = useShowInTimetable();
  const today = useToday();
  const date = params.date ?? today;
  const savedClass = entry && 'source' in entry ? entry : undefined;
  const otherCourses = indexCourses(currentClasses.filter(({ id }) => id !== entry?.id));

  const blankValues = createEntryValues(date, pickUnusedColor(otherCourses), startMinute);
  const editor = useEditor(entry ? toEntryValues(entry, blankValues) : blankValues, (values) =>
    validateEntryForm(values, currentSemester)
  );
  const kind = useWatch({ control: editor.form.control, name: 'kind' });

  function buildEdits(values: EntryFormValues, id: string): Edit[] {
    const semesterId = savedClass?.semesterId ?? currentSemester?.id;
    if (kind !== 'class' || !semesterId)
      return [createUpsert('personalEvent', toPersonalEvent(values, id))];
    const source = savedClass?.source ?? 'manual';
    return buildClassEdits([toClassEntry(values, { id, semesterId, source })], currentClasses);
  }

  /** Saves the form, and `copy` as a new entry if there is one. */
  function saveEntry(values: EntryFormValues, copy?: EntryFormValues) {
    const edits = [
      ...(copy ? buildEdits(copy, createId()) : []),
      ...buildEdits(values, entry?.id ?? createId())
    ];
    const semester = kind === 'class' ? currentSemester : null;
    return editor.saveAndClose(edits, () =>
      showInTimetable(toSchedule(copy ?? values), semester, date)
    );
  }

  const toggleCancelled = editor.form.handleSubmit((values) => {
    const excludedDates = toggleItem(values.excludedDates, date);
    return entry && editor.saveAndClose(buildEdits({ ...values, excludedDates }, entry.id));
  });

  function duplicateEntry(weekday: number) {
    return editor.form.handleSubmit((values) =>
      saveEntry(values, copyToWeekday(values, weekday))
    )();
  }

  const deletion = entry && {
    title: t('common.deleteTitle', { name: 'title' in entry ? entry.title : entry.courseName }),
    message: t(entry.recurrence === 'once' ? 'common.deleteMessage' : 'timetable.deleteSeries'),
    confirmLabel: t(`timetable.editor.${kind}.delete`),
    onConfirm: () =>
      editor.saveAndClose([createDelete(savedClass ? 'classEntry' : 'personalEvent', entry.id)])
  };

  function renderFields() {
    if (kind !== 'class') return <EventFields />;
    return currentSemester ? (
      <ClassFields courses={otherCourses} defaultColor={savedClass?.color} />
    ) : (
      <NoSemesterState />
    );
  }

  return (
    <EditorLayout
      title={t(`timetable.editor.${kind}.${entry ? 'edit' : 'add'}`)}
      editor={editor}
      onSave={saveEntry}
      isSaveDisabled={kind === 'class' && !currentSemester}
      deletion={deletion}
    >
      {entry ? (
        <EntryActions
          entry={entry}
          date={date}
          onToggleCancelled={toggleCancelled}
          onDuplicate={duplicateEntry}
        />
      ) : (
        <SegmentedField
          name='kind'
          label={t('common.type')}
          options={KINDS.map((value) => ({ value, label: t(`timetable.kinds.${value}`) }))}
        />
      )}
      {savedClass?.source === 'scan' && (
        <IconText icon='scanLine' text={t('timetable.importedFromScan')} />
      )}
      {renderFields()}
    </EditorLayout>
  );
}

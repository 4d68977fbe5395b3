import { useTranslation } from 'react-i18next';
import { DateField } from '../form/DateTimeFields';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';

export function SemesterFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name='name' label={t('semesters.fields.name')} />
      <FieldPair>
        <DateField name='startDate' label={t('common.starts')} />
        <DateField name='endDate' label={t('common.ends')} />
      </FieldPair>
    </>
  );
}

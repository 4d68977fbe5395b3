import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clampDate } from '../../domain/dates';
import { MAX_BREAK_COUNT, type SemesterFormValues } from '../../domain/forms/semesterForm';
import { useToday } from '../../hooks/useClock';
import { DateField } from '../form/DateTimeFields';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';

export function BreakFields() {
  const { t } = useTranslation();
  const today = useToday();
  const { getValues } = useFormContext<SemesterFormValues>();
  const { fields, append, remove } = useFieldArray<SemesterFormValues>({ name: 'breaks' });

  function addBreak() {
    const date = clampDate(today, getValues());
    append({ name: '', startDate: date, endDate: date });
  }

  return (
    <Section title={t('semesters.breaks.title')}>
      <Typography variant='secondary' isMuted>
        {t('semesters.breaks.explanation')}
      </Typography>
      {fields.map(({ id }, index) => (
        <Card key={id} isPadded>
          <TextField
            name={`breaks.${index}.name`}
            label={t('semesters.breaks.name')}
            placeholder={t('semesters.breaks.nameExample')}
            trailing={
              <IconButton
                icon='trash'
                label={t('semesters.breaks.remove')}
                onPress={() => remove(index)}
              />
            }
          />
          <FieldPair>
            <DateField
              name={`breaks.${index}.startDate`}
              label={t('semesters.breaks.firstDay')}
              dateStyle='dayMonth'
            />
            <DateField
              name={`breaks.${index}.endDate`}
              label={t('semesters.breaks.lastDay')}
              dateStyle='dayMonth'
            />
          </FieldPair>
        </Card>
      ))}
      {fields.length < MAX_BREAK_COUNT && (
        <Button
          variant='accentOutline'
          icon='plus'
          label={t('semesters.breaks.add')}
          onPress={addBreak}
        />
      )}
    </Section>
  );
}

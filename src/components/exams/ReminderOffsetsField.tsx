import { useTranslation } from 'react-i18next';
import { listFireTimes, REMINDER_OFFSETS } from '../../domain/assessments';
import { formatDateTime, formatDuration } from '../../domain/formatting';
import type { ReminderOffset } from '../../domain/records';
import { useNow } from '../../hooks/useClock';
import { useFormField } from '../../hooks/useFormField';
import { toggleItem } from '../../lib/collections';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { Field } from '../form/Field';
import { Chip, ChipGroup } from '../ui/Chip';
import { Typography } from '../ui/Typography';

type Props = { at: Date };

export function ReminderOffsetsField({ at }: Props) {
  const { t } = useTranslation();
  const { use24h } = useDisplayPreferences();
  const { value, setValue } = useFormField<ReminderOffset[]>('reminderOffsetsMin');
  const [nextFireAt] = listFireTimes(at, value, useNow());

  return (
    <Field label={t('exams.fields.reminders')}>
      <ChipGroup>
        {REMINDER_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            role='checkbox'
            label={formatDuration(offset)}
            isChecked={value.includes(offset)}
            onPress={() => setValue(toggleItem(value, offset))}
          />
        ))}
      </ChipGroup>
      <Typography variant='secondary' isMuted>
        {nextFireAt
          ? t('reminders.next', { dateTime: formatDateTime(nextFireAt, 'long', use24h) })
          : t(value.length > 0 ? 'reminders.allPassed' : 'reminders.none')}
      </Typography>
    </Field>
  );
}

import { i18n } from '../../i18n';
import { MAX_GPA } from '../grading';
import type { Target } from '../targets';
import { parseDecimal, type FormErrors } from './fields';
import { checkCreditUnits, parseInRange } from './resultForm';

const REMAINING_CREDIT_UNIT_RANGE = { min: 1, max: 400, step: 0.5 };

type TargetFormValues = { cgpa: string; creditUnits: string };

/** Returns hundredths, or null unless `text` is a GPA of at most two decimals. */
function parseGpa(text: string): number | null {
  const value = parseDecimal(text);
  if (value === null) return null;
  const hundredths = Math.round(value * 100);
  return hundredths <= MAX_GPA && hundredths / 100 === value ? hundredths : null;
}

export function validateTargetForm(values: TargetFormValues): FormErrors {
  return {
    cgpa: parseGpa(values.cgpa) === null ? i18n.t('validation.cgpa') : undefined,
    creditUnits: checkCreditUnits(values.creditUnits, REMAINING_CREDIT_UNIT_RANGE)
  };
}

export function parseTarget(values: TargetFormValues): Target | null {
  const cgpa = parseGpa(values.cgpa);
  const remainingCreditUnits = parseInRange(values.creditUnits, REMAINING_CREDIT_UNIT_RANGE);
  return cgpa === null || remainingCreditUnits === null ? null : { cgpa, remainingCreditUnits };
}

import { i18n } from '../../i18n';
import type { FormErrors } from './fields';

type EmailFormValues = { email: string };

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Catches typing slips only. The server applies the full address syntax. */
export function validateEmailForm({ email }: EmailFormValues): FormErrors {
  const isPlausible = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(normalizeEmail(email));
  return { email: isPlausible ? undefined : i18n.t('validation.email') };
}

import { i18n } from '../../i18n';
import { ApiError, ConnectionError } from '../../lib/api/errors';

const KNOWN_ERROR_CODES = [
  'invalid_request',
  'mail_unavailable',
  'otp_invalid',
  'otp_expired',
  'otp_exhausted'
] as const;

export function describeSignInError(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t('signIn.errors.connection');
  if (!(error instanceof ApiError)) return i18n.t('common.saveFailed');
  if (error.status === 429) {
    return i18n.t('signIn.errors.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  const code = KNOWN_ERROR_CODES.find((knownCode) => knownCode === error.code);
  return i18n.t(`signIn.errors.${code ?? 'server'}`);
}

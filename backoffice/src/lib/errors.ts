import {
  ApiError,
  getErrorCode,
  type FailureCode,
} from '../../../src/api/ApiError';
import englishMessages from '../../../src/i18n/en/errors.json';
import finnishMessages from '../../../src/i18n/fi/errors.json';
import swedishMessages from '../../../src/i18n/sv/errors.json';
import {language, t} from '../i18n';

const appMessages = {
  en: englishMessages,
  fi: finnishMessages,
  sv: swedishMessages,
}[language];

// The app's wording, except where an operator needs another explanation.
const MESSAGES: Partial<Record<FailureCode, string>> = {
  ...appMessages,
  business_id_taken: t('errors.businessIdTaken'),
  company_abandoned: t('errors.companyAbandoned'),
  company_status_conflict: t('errors.companyStatusConflict'),
  deletion_blocked: t('errors.deletionBlocked'),
  invalid_cursor: t('errors.invalidCursor'),
  not_found: t('errors.notFound'),
  stale_status: t('errors.staleStatus'),
  validation_failed: t('errors.validationFailed'),
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.retryAfterSeconds) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return t('errors.rateLimited', {minutes});
  }
  return MESSAGES[getErrorCode(error)] ?? appMessages.unknown;
}

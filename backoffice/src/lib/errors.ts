import {
  ApiError,
  getErrorCode,
  type FailureCode,
} from '../../../src/api/ApiError';
import appMessages from '../../../src/i18n/en/errors.json';

// The app's wording, except where an operator needs another explanation.
const MESSAGES: Partial<Record<FailureCode, string>> = {
  ...appMessages,
  business_id_taken:
    'Another approved or suspended company has this business ID.',
  company_abandoned:
    'This company has no admin any more, so it cannot be approved.',
  company_status_conflict:
    'Another operator has just changed this company’s status.',
  deletion_blocked:
    'This user has an unfinished trip. Try again when it has ended.',
  invalid_cursor: 'The address of this page is damaged.',
  not_found: 'This record does not exist, or has been withdrawn.',
  stale_status: 'This trip has already ended.',
  validation_failed:
    'The address of this page or the text you entered is not valid.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.retryAfterSeconds) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return `Too many attempts. Try again in ${minutes} min.`;
  }
  return MESSAGES[getErrorCode(error)] ?? appMessages.unknown;
}

import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../api/ApiError';

/** Returns a function that translates a failed call into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => t([`errors.${getErrorCode(error)}`, 'errors.unknown']),
    [t],
  );
}

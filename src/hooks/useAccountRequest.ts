import { useRef, useState } from 'react';
import { useLocalizer } from './useLocalizer';
import type { Localizer } from '../i18n/createLocalizer';
import { hasErrorCode } from '../services/BackendService';

type AccountRequest = {
  /** Does nothing while an earlier `task` is running. Never rejects. */
  runRequest(task: () => Promise<void>): Promise<void>;
  isBusy: boolean;
  error: unknown;
  errorMessage: string | undefined;
  clearError(): void;
};

function describeError(
  error: unknown,
  { t, formatLongDuration }: Localizer,
): string {
  if (hasErrorCode(error, 'rate_limited')) {
    const minuteCount = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
    const duration = formatLongDuration(
      minuteCount > 60 ? Math.ceil(minuteCount / 60) * 60 : minuteCount,
    );
    return t('accountErrors.rateLimited', { duration });
  }
  // The address is the only value that the app sends unchecked.
  if (hasErrorCode(error, 'invalid_request', 'body_too_large')) {
    return t('accountErrors.invalidEmail');
  }
  if (hasErrorCode(error, 'invalid_code')) {
    return t('accountErrors.invalidCode');
  }
  return hasErrorCode(error, 'unreachable')
    ? t('accountErrors.unreachable')
    : t('accountErrors.failed');
}

/** The progress and the failure of a request that the user started. */
export function useAccountRequest(): AccountRequest {
  const localizer = useLocalizer();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  // Autofill can report one code twice before `isBusy` has rendered.
  const isRunning = useRef(false);

  async function runRequest(task: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(undefined);
    await task().catch(setError);
    isRunning.current = false;
    setIsBusy(false);
  }

  return {
    runRequest,
    isBusy,
    error,
    errorMessage: error ? describeError(error, localizer) : undefined,
    clearError: () => setError(undefined),
  };
}

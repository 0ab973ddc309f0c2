import {
  hasErrorCode,
  hasHttpStatus,
  HttpError,
  OfflineError,
} from '../../services/http/http-client';
import { SignInRequiredError } from '../account/account-state';

interface FailureText {
  title: string;
  message: string;
}

export const CODE_NOT_FOUND: FailureText = {
  title: 'Code not found.',
  message: 'Check it with your friend. They may have stopped sharing the plan.',
};

/** Explains a failed share, revocation or import to the user. */
export function describeShareFailure(error: unknown): FailureText {
  if (error instanceof OfflineError) {
    return { title: "You're offline", message: 'Connect to the internet, then try again.' };
  }
  if (error instanceof SignInRequiredError || hasHttpStatus(error, 401)) {
    return { title: 'Sign in again', message: 'You were signed out on this phone.' };
  }
  if (hasErrorCode(error, 'shareNotFound')) return CODE_NOT_FOUND;
  if (hasErrorCode(error, 'photoMissing')) {
    return {
      title: 'The board has no photo',
      message: "Edit this plan's board and add its photo again.",
    };
  }
  if (hasHttpStatus(error, 429)) {
    return { title: 'Too many tries', message: 'Wait a few minutes, then try again.' };
  }
  // These replies name the limit that was exceeded.
  if (hasHttpStatus(error, 403, 413)) return { title: 'Over the limit', message: error.message };
  if (error instanceof HttpError) {
    return { title: "That didn't work", message: 'Nothing was lost. Try again in a moment.' };
  }
  return {
    title: "That didn't work",
    message: 'Nothing was lost. Check that your phone has free storage, then try again.',
  };
}

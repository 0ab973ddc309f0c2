import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../services/services-context';

export interface SentCode {
  email: string;
  challenge: string;
}

/** Mails a sign-in code to the address that the mutation receives. */
export function useCodeRequest(
  onSent: (sentCode: SentCode) => void,
): UseMutationResult<string, Error, string> {
  const { api } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: (email) => api.requestSignInCode(email),
    onSuccess: (challenge, email) => onSent({ email, challenge }),
  });
}

import { SIGN_IN_CODE_LIFETIME_MIN } from '@hangboard/core';

import type { MailMessage } from '../mail/mailer';
import type { emailCodes } from './account-tables';

export type CodePurpose = typeof emailCodes.$inferSelect.purpose;

const TEXTS: Record<CodePurpose, { subject: string; instruction: string }> = {
  signIn: {
    subject: 'is your sign-in code',
    instruction: 'Enter this code in Hangboard Training Planner to sign in:',
  },
  deleteAccount: {
    subject: 'is your code to delete your account',
    instruction: 'Enter this code to delete your Hangboard Training Planner account for good:',
  },
};

export function createCodeMessage(email: string, code: string, purpose: CodePurpose): MailMessage {
  const { subject, instruction } = TEXTS[purpose];
  return {
    to: email,
    subject: `${code} ${subject}`,
    text: [
      instruction,
      code,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Don’t pass it on to anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

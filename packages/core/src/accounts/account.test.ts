import { expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from './account';

it('ignores case and surrounding spaces in an email address', () => {
  expect(emailSchema.parse('  Climber+Board@Example.COM\n')).toBe('climber+board@example.com');
});

it.each(['', 'climber', 'climber@gmail', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'rejects the email address %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it('ignores spaces and hyphens in a sign-in code', () => {
  expect(signInCodeSchema.parse(' 012 -345\n')).toBe('012345');
});

import { createHmac, randomInt } from 'node:crypto';

import {
  type CodeSubmission,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@hangboard/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createSharedRateLimiter, getClientKey } from '../http/rate-limit';
import { emailCodes } from './account-tables';
import { type CodePurpose, createCodeMessage } from './code-message';
import { createToken, hashToken } from './tokens';

const MAX_ATTEMPT_COUNT = 5;

// Many climbers can share one client address, such as the Wi-Fi of a gym.
const CLIENT_LIMIT = { name: 'codes per client', maxCount: 60, windowSec: 3_600 };
const ADDRESS_BURST_LIMIT = { name: 'codes per address', maxCount: 5, windowSec: 600 };
const ADDRESS_DAILY_LIMIT = { name: 'daily codes per address', maxCount: 20, windowSec: 86_400 };

/** Proves that a client can read the mail of an address. It never looks at the accounts. */
interface EmailCodes {
  /** Mails a code, and returns the challenge that redeems it. */
  sendCode(request: FastifyRequest, email: string): Promise<string>;
  /** Returns the address that the code was sent to. Throws a 400 `ApiError` for any other code. */
  redeemCode(submission: CodeSubmission): Promise<string>;
}

/** Only the client holds the key, so a copy of the database cannot be searched for the code. */
function hashCode({ challenge, code }: CodeSubmission): string {
  return createHmac('sha256', challenge).update(code).digest('base64url');
}

function createCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function createEmailCodes(
  { database, clock, mailer }: Dependencies,
  purpose: CodePurpose,
): EmailCodes {
  const clientLimiter = createSharedRateLimiter(database, CLIENT_LIMIT);
  const addressBurstLimiter = createSharedRateLimiter(database, ADDRESS_BURST_LIMIT);
  const addressDailyLimiter = createSharedRateLimiter(database, ADDRESS_DAILY_LIMIT);

  async function sendCode(request: FastifyRequest, email: string): Promise<string> {
    await clientLimiter.consume(getClientKey(request));
    await addressBurstLimiter.consume(email);
    await addressDailyLimiter.consume(email);

    const now = clock.now();
    const challenge = createToken();
    const code = createCode();
    await database.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
    await database.insert(emailCodes).values({
      challengeHash: hashToken(challenge),
      email,
      purpose,
      codeHash: hashCode({ challenge, code }),
      expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MIN * 60_000),
    });

    try {
      await mailer.sendMail(createCodeMessage(email, code, purpose));
    } catch (error) {
      request.log.error({ err: error }, 'sending a code failed');
      throw new ApiError(503, 'mailUnavailable', 'The mail server did not accept the message');
    }
    return challenge;
  }

  async function redeemCode(submission: CodeSubmission): Promise<string> {
    const matchesChallenge = eq(emailCodes.challengeHash, hashToken(submission.challenge));
    // One statement checks and counts the attempt, so concurrent requests cannot exceed the limit.
    const [attempt] = await database
      .update(emailCodes)
      .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
      .where(
        and(
          matchesChallenge,
          eq(emailCodes.purpose, purpose),
          gt(emailCodes.expiresAt, clock.now()),
          lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        ),
      )
      .returning({ attemptCount: emailCodes.attemptCount });
    if (!attempt) {
      const message = `A code is valid for ${SIGN_IN_CODE_LIFETIME_MIN} minutes, one use and ${MAX_ATTEMPT_COUNT} attempts`;
      throw new ApiError(400, 'codeExpired', message);
    }

    const [redeemed] = await database
      .delete(emailCodes)
      .where(and(matchesChallenge, eq(emailCodes.codeHash, hashCode(submission))))
      .returning({ email: emailCodes.email });
    if (!redeemed) throw new ApiError(400, 'codeIncorrect', 'The code is incorrect');
    return redeemed.email;
  }

  return { sendCode, redeemCode };
}

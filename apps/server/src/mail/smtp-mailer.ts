import nodemailer from 'nodemailer';

import type { Config } from '../config';
import type { Mailer } from './mailer';

/** Below the app's request timeout, so that the app receives the error. */
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = {
    name: 'Hangboard Training Planner',
    address: config.MAIL_FROM ?? `no-reply@${new URL(config.PUBLIC_URL).hostname}`,
  };
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}

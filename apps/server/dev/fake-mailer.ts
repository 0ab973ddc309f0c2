import type { Mailer, MailMessage } from '../src/mail/mailer';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the code in the latest message to `email`. */
  findCode(email: string): string | undefined;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    findCode: (email) => messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}

import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { parseConfig } from '../config';
import { createSmtpMailer } from './smtp-mailer';

const MESSAGE = { to: 'climber@example.com', subject: '012345 is your code', text: 'Use 012345' };

async function connectMailer(password) {
  const deliveries = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === 'p@ss' ? done(null, { user: auth.username }) : done(Error('Refused')),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ from: envelope.mailFrom.address, to, content: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const config = parseConfig({
    DATABASE_URL: 'postgres://localhost/unused',
    PUBLIC_URL: 'https://hangboard.example',
    SMTP_URL: `smtp://user:${encodeURIComponent(password)}@127.0.0.1:${server.server.address().port}`,
  });
  return { mailer: createSmtpMailer(config), deliveries };
}

it('delivers a message with the credentials of SMTP_URL', async () => {
  const { mailer, deliveries } = await connectMailer('p@ss');

  await mailer.sendMail(MESSAGE);

  expect(deliveries).toEqual([
    {
      from: 'no-reply@hangboard.example',
      to: ['climber@example.com'],
      content: expect.stringMatching(/Subject: 012345 is your code.*Use 012345/s),
    },
  ]);
});

it('rejects when the SMTP server refuses the credentials', async () => {
  const { mailer } = await connectMailer('wrong');

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('Refused');
});

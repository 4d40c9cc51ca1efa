import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from './controls';

const KEPT_MESSAGES = 1000;

/** An SMTP server on loopback that keeps what it is sent and forwards nothing. */
export async function startInbox() {
  const messages: InboxMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({
          to: envelope.rcptTo[0].address,
          subject,
          text,
          code: subject.match(/\d+/)?.[0],
          receivedAt: new Date().toISOString(),
        });
        messages.splice(KEPT_MESSAGES);
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const read = (to?: string) =>
    messages.filter(message => !to || message.to === to.toLowerCase());

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    routes: Router().get('/inbox{/:to}', (request, response) => {
      response.json(read(request.params.to));
    }),
    read,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it receives. */
export class Mailbox {
  readonly mails: (ParsedMail & { recipients: string[] })[] = [];
  isRefusing = false;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onRcptTo: ({ address }, _session, respond) => {
      respond(this.isRefusing ? new Error(`Mailbox ${address} is unavailable`) : undefined);
    },
    onData: (stream, { envelope }, respond) => {
      simpleParser(stream).then((mail) => {
        this.mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        respond();
      }, respond);
    },
  });

  get url(): string {
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  async listen(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  getLastCode(email: string): string {
    const mail = this.mails.findLast(({ recipients }) => recipients.includes(email.toLowerCase()));
    const code = mail?.text?.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  }
}

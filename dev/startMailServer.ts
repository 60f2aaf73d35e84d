import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  /** The sign-in code, if the mail has one. */
  code: string | undefined;
}

/** The code has a line of its own, which only base64 alters among the transfer encodings. */
function findSignInCode(message: string): string | undefined {
  const bodyStart = message.indexOf('\r\n\r\n');
  const isBase64 = /^Content-Transfer-Encoding: base64/im.test(message.slice(0, bodyStart));
  const body = Buffer.from(message.slice(bodyStart), isBase64 ? 'base64' : 'utf8').toString();
  return /^\d{6}$/m.exec(body)?.[0];
}

/** Starts an SMTP server on a free loopback port. It delivers mail only to `onMail`. */
export async function startMailServer(onMail: (mail: ReceivedMail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, acknowledge) {
      readText(stream).then((message) => {
        const code = findSignInCode(message);
        for (const { address } of envelope.rcptTo) onMail({ recipient: address, code });
        acknowledge();
      }, acknowledge);
    },
  });
  server.on('error', (error) => console.error(`Mail server: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback.js';

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

export async function startSmtpListener() {
  const messages: Email[] = [];
  let beforeReply = async () => {};

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, reply) {
      messages.push(await PostalMime.parse(await buffer(stream)));
      beforeReply().then(() => reply(null), reply);
    },
  });
  // Outage tests reset connections on purpose.
  server.on('error', () => {});
  const port = await listenOnLoopback(server.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    getLatestCode: () => messages.at(-1)!.text!.match(/\d{6}/)![0],
    /** `hook` delays the reply to each message, or refuses the message by rejecting. */
    setBeforeReply(hook: () => Promise<void>) {
      beforeReply = hook;
    },
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

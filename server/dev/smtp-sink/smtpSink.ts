import {once} from 'node:events';
import type {Server, Socket} from 'node:net';
import {buffer} from 'node:stream/consumers';

import {SMTPServer, type SMTPServerDataStream} from 'smtp-server';

import {type CapturedMessage, parseCapturedMessage} from './capturedMessage';
import {createInboxApp} from './inboxApp';

const HOST = '127.0.0.1';
const MAX_MESSAGE_COUNT = 2000;
/** Time for open sessions to finish before they get a 421 reply. */
const CLOSE_TIMEOUT_MS = 1000;
/** Lets a developer or an end-to-end test produce a failed send. */
const REFUSED_ADDRESS_PATTERN = /@refused\.example$/i;

export interface SmtpSink {
  smtpUrl: string;
  inboxUrl: string;
  /** Oldest first; all messages when `recipient` is omitted. */
  listMessages(recipient?: string): CapturedMessage[];
  /** Addresses in this set get 550 at RCPT TO. */
  refusedRecipients: Set<string>;
  /** Awaited after a message is stored and before the reply to DATA. */
  beforeReply?: (message: CapturedMessage) => Promise<void>;
  /** Closes the open connections without a reply, as a network fault does. */
  dropConnections(): void;
  /** Simulates an outage; the messages and the inbox stay. */
  stopSmtp(): Promise<void>;
  startSmtp(): Promise<void>;
  stop(): Promise<void>;
}

function getPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('The server is not listening on a TCP port');
  }
  return address.port;
}

/** Stores mail in memory and relays nothing. Port 0 selects a free port. */
export async function startSmtpSink({
  smtpPort = 0,
  inboxPort = 0,
} = {}): Promise<SmtpSink> {
  const messages: CapturedMessage[] = [];
  const sockets = new Set<Socket>();
  let smtpServer: SMTPServer | undefined;

  async function storeMessage(stream: SMTPServerDataStream, to: string[]) {
    const message = await parseCapturedMessage(await buffer(stream), to);
    messages.push(message);
    messages.splice(0, messages.length - MAX_MESSAGE_COUNT);
    await sink.beforeReply?.(message);
  }

  async function startSmtp() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: CLOSE_TIMEOUT_MS,
      onRcptTo({address}, _session, callback) {
        const isRefused =
          REFUSED_ADDRESS_PATTERN.test(address) ||
          sink.refusedRecipients.has(address);
        callback(isRefused ? new Error(`No mailbox for ${address}`) : null);
      },
      onData(stream, {envelope}, callback) {
        const to = envelope.rcptTo.map(({address}) => address);
        storeMessage(stream, to).then(() => callback(), callback);
      },
    });
    // A client that disconnects mid-message raises an error event.
    smtpServer.on('error', error => console.warn(`SMTP sink: ${error}`));
    smtpServer.server.on('connection', socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    });
    await once(smtpServer.listen(smtpPort, HOST), 'listening');
    smtpPort = getPort(smtpServer.server);
  }

  async function stopSmtp() {
    const server = smtpServer;
    smtpServer = undefined;
    await new Promise<void>(resolve =>
      server ? server.close(resolve) : resolve(),
    );
  }

  function listMessages(recipient?: string) {
    return messages.filter(
      ({to}) => !recipient || to.includes(recipient.toLowerCase()),
    );
  }

  await startSmtp();
  const inboxServer = createInboxApp(listMessages).listen(inboxPort, HOST);
  await once(inboxServer, 'listening');

  const sink: SmtpSink = {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    inboxUrl: `http://${HOST}:${getPort(inboxServer)}`,
    listMessages,
    refusedRecipients: new Set(),
    dropConnections: () => sockets.forEach(socket => socket.destroy()),
    stopSmtp,
    startSmtp,
    async stop() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await stopSmtp();
    },
  };
  return sink;
}

import {Html, html} from '../../src/mail/html';
import {PALETTE} from '../../src/mail/palette';
import type {CapturedMessage} from './capturedMessage';

const STYLE_SHEET = new Html(`<style>
  * { box-sizing: border-box; margin: 0 }
  body { display: flex; height: 100vh; font: 14px/1.45 Inter, system-ui, sans-serif; color: ${PALETTE.text} }
  a { color: ${PALETTE.brand}; text-decoration: none }
  small { display: block; color: ${PALETTE.mutedText}; font-size: 13px }
  h1, h2 { font-size: 18px }
  nav { flex: 0 0 340px; overflow-y: auto; border-right: 1px solid ${PALETTE.border} }
  header, nav > a { display: block; padding: 12px 20px; border-bottom: 1px solid ${PALETTE.border} }
  nav header { display: flex; justify-content: space-between; align-items: center }
  nav > a { color: inherit; overflow-wrap: anywhere }
  nav > a:hover { background: ${PALETTE.background} }
  nav > a[aria-current="true"] { background: ${PALETTE.brandTint} }
  main { flex: 1; display: flex; flex-direction: column; min-width: 0 }
  main header a { display: inline-block; margin: 8px 6px 0 0; padding: 4px 10px; border-radius: 8px; background: ${PALETTE.brandTint} }
  main > p { margin: auto; padding: 20px; color: ${PALETTE.mutedText} }
  iframe { flex: 1; border: 0 }
  @media (max-width: 760px) { body { flex-direction: column } nav { flex-basis: 30vh } }
</style>`);

function renderListEntry(message: CapturedMessage, isSelected: boolean): Html {
  const time = new Date(message.receivedAt).toLocaleTimeString('en-GB');
  return html`<a href="/?id=${message.id}" aria-current="${String(isSelected)}">
    <strong>${message.subject}</strong>
    <small>${message.to.join(', ')} · ${time}</small>
  </a>`;
}

function renderMessage(message: CapturedMessage): Html {
  const attachmentLinks = message.attachments
    .filter(({isInline}) => !isInline)
    .map(
      ({path, filename, size}) =>
        html`<a href="${path}">${filename} (${Math.ceil(size / 1024)} kB)</a>`,
    );
  return html`<header>
      <h2>${message.subject}</h2>
      <small>From: ${message.from}</small>
      <small>To: ${message.to.join(', ')}</small>
      ${message.replyTo ? html`<small>Reply-To: ${message.replyTo}</small>` : ''}
      <a href="/messages/${message.id}/html" target="body">HTML</a>
      <a href="/messages/${message.id}/text" target="body">Plain text</a>
      ${attachmentLinks}
    </header>
    <iframe
      name="body"
      title="Message"
      src="/messages/${message.id}/html"></iframe>`;
}

export function renderInboxPage(
  messages: CapturedMessage[],
  selectedMessage: CapturedMessage | undefined,
): string {
  const emptyState = html`<p>
    No mail yet. Everything that the development server sends appears here and
    goes nowhere else.
  </p>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Hotar test inbox</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <nav>
          <header>
            <h1>Test inbox (${messages.length})</h1>
            <a href="/">Refresh</a>
          </header>
          ${messages.map(message => renderListEntry(message, message === selectedMessage))}
        </nav>
        <main>
          ${selectedMessage ? renderMessage(selectedMessage) : emptyState}
        </main>
      </body>
    </html>`.markup;
}

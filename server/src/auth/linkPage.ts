import type {Language} from '@hotar/core';

import {Html, html} from '../mail/html';
import {PALETTE} from '../mail/palette';
import {LINK_PAGE_TEXTS, type LinkPageName} from './linkPageTexts';

const STYLES = new Html(`<style>
  body { margin: 0; padding: 24px 16px; background: ${PALETTE.background}; color: ${PALETTE.text};
    font: 18px/1.5 system-ui, sans-serif; }
  main { max-width: 400px; margin: 8vh auto 0; padding: 24px; background: ${PALETTE.white};
    border: 1px solid ${PALETTE.border}; border-radius: 16px; }
  header { color: ${PALETTE.brand}; font-size: 22px; font-weight: 700; }
  h1 { margin: 16px 0 8px; font-size: 26px; line-height: 1.2; }
  p { margin: 0 0 8px; color: ${PALETTE.mutedText}; }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 16px; padding: 14px; border: 0;
    border-radius: 12px; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  a { background: ${PALETTE.brand}; color: ${PALETTE.white}; }
  button { background: ${PALETTE.brandTint}; color: ${PALETTE.brand}; }
</style>`);

function renderActions(
  pageName: LinkPageName,
  language: Language,
  token: string,
): Html {
  const {openApp, confirmInApp, confirmHere} = LINK_PAGE_TEXTS[language];
  const query = new URLSearchParams({token}).toString();
  switch (pageName) {
    case 'signIn':
      return html`<a href="hotar://sign-in?${query}">${openApp}</a>`;
    case 'confirm':
      return html`<a href="hotar://confirm-email?${query}">${confirmInApp}</a>
        <form method="post">
          <input type="hidden" name="token" value="${token}" />
          <button>${confirmHere}</button>
        </form>`;
    default:
      return html``;
  }
}

export function renderLinkPage(
  pageName: LinkPageName,
  language: Language,
  token: string,
): string {
  const {title, text} = LINK_PAGE_TEXTS[language].pages[pageName];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <main>
          <header>Hotar</header>
          <h1>${title}</h1>
          <p>${text}</p>
          ${renderActions(pageName, language, token)}
        </main>
      </body>
    </html>`.markup;
}

import type {Language} from '@hotar/core';
import {z} from 'zod';

import {defineRoute, RawResponse} from '../http/route';
import {confirmEmail} from './account';
import {renderLinkPage} from './linkPage';
import type {LinkPageName} from './linkPageTexts';
import {findLink, LINK_TYPES, type LinkPurpose} from './links';

// A link that a mail client cut short gets the page for invalid links, not a JSON error.
const tokenSchema = z.object({token: z.string().default('')});

function createInvalidLinkResponse(language: Language): RawResponse {
  return new RawResponse(renderLinkPage('invalid', language, ''), {
    status: 410,
  });
}

/** The GET changes nothing, because mail scanners follow links. */
function defineLandingPage(
  operationId: string,
  purpose: LinkPurpose,
  pageName: LinkPageName,
) {
  return defineRoute({
    operationId,
    summary: 'The page that a mailed link opens',
    method: 'get',
    path: `/links/${LINK_TYPES[purpose].path}`,
    access: 'public',
    query: tokenSchema,
    responseContentType: 'text/html',
    async handler({context, query, language}) {
      const link = await findLink(context.pool, purpose, query.token);
      return link
        ? new RawResponse(renderLinkPage(pageName, link.language, query.token))
        : createInvalidLinkResponse(language);
    },
  });
}

export const linkPageRoutes = [
  defineLandingPage('getSignInPage', 'sign_in', 'signIn'),
  defineLandingPage('getConfirmEmailPage', 'confirm_email', 'confirm'),

  defineRoute({
    operationId: 'submitConfirmEmailPage',
    summary: 'Confirm an address from the browser',
    method: 'post',
    path: `/links/${LINK_TYPES.confirm_email.path}`,
    access: 'public',
    body: tokenSchema,
    bodyContentType: 'application/x-www-form-urlencoded',
    responseContentType: 'text/html',
    async handler({context, body, language}) {
      const link = await findLink(context.pool, 'confirm_email', body.token);
      return link && (await confirmEmail(context.pool, body.token))
        ? new RawResponse(renderLinkPage('confirmed', link.language, ''))
        : createInvalidLinkResponse(language);
    },
  }),
];

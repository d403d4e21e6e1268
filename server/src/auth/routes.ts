import {
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
} from '@hotar/core';
import {z} from 'zod';

import {ApiError} from '../http/errors';
import {defineRoute} from '../http/route';
import {confirmEmail} from './account';
import {consumeAttempt} from './rateLimits';
import {deleteSession} from './sessions';
import {logIn, redeemMagicLink, requestMagicLink, signUp} from './signIn';
import {userSchema} from './users';

const sessionSchema = z
  .object({token: z.string(), user: userSchema})
  .meta({id: 'Session'});
const linkTokenSchema = z.object({token: z.string().max(200, 'invalid_link')});

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create an account and mail a link that confirms its address',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    body: z.object({email: emailSchema, password: newPasswordSchema}),
    response: sessionSchema,
    status: 201,
    async handler({context, body, language, ip}) {
      await consumeAttempt(context, 'signUpByIp', ip);
      return signUp(context, body, language);
    },
  }),

  defineRoute({
    operationId: 'logIn',
    summary: 'Sign in with a password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: z.object({email: emailSchema, password: existingPasswordSchema}),
    response: sessionSchema,
    async handler({context, body, ip}) {
      await consumeAttempt(context, 'logInByIp', ip);
      return logIn(context, body);
    },
  }),

  defineRoute({
    operationId: 'requestMagicLink',
    summary: 'Mail a single-use sign-in link',
    method: 'post',
    path: '/auth/magic',
    access: 'public',
    body: z.object({email: emailSchema}),
    async handler({context, body, language, ip}) {
      await consumeAttempt(context, 'magicLinkByIp', ip);
      await requestMagicLink(context, body.email, language);
    },
  }),

  defineRoute({
    operationId: 'redeemMagicLink',
    summary: 'Exchange the token of a sign-in link for a session',
    method: 'post',
    path: '/auth/magic/redeem',
    access: 'public',
    body: linkTokenSchema,
    response: sessionSchema,
    handler: ({context, body}) => redeemMagicLink(context, body.token),
  }),

  defineRoute({
    operationId: 'confirmEmail',
    summary: 'Confirm an address with the token of a confirmation link',
    method: 'post',
    path: '/auth/confirm',
    access: 'optional',
    body: linkTokenSchema,
    async handler({context, user, body}) {
      if (!(await confirmEmail(context.pool, body.token, user?.id))) {
        throw new ApiError('invalid_link');
      }
    },
  }),

  defineRoute({
    operationId: 'logOut',
    summary: 'Revoke the session',
    method: 'post',
    path: '/auth/logout',
    access: 'user',
    handler: ({context, user}) => deleteSession(context.pool, user.sessionId),
  }),
];

import {
  displayNameSchema,
  emailSchema,
  LANGUAGES,
  newPasswordSchema,
} from '@hotar/core';
import {z} from 'zod';

import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {
  changeEmail,
  deleteAccount,
  isAccountDeleted,
  resendConfirmation,
  setPassword,
  updateProfile,
} from './account';
import {getUser, userSchema} from './users';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/account',
    access: 'user',
    response: userSchema,
    handler: ({context, user}) => getUser(context.pool, user.id),
  }),

  defineRoute({
    operationId: 'updateAccount',
    summary: 'Change the display name or the language of mail',
    method: 'patch',
    path: '/account',
    access: 'user',
    body: z.object({
      displayName: displayNameSchema.optional(),
      language: z.enum(LANGUAGES).optional(),
    }),
    response: userSchema,
    handler: ({context, user, body}) =>
      updateProfile(context.pool, user.id, body),
  }),

  defineRoute({
    operationId: 'changeEmail',
    summary: 'Change the address and mail a link that confirms it',
    method: 'put',
    path: '/account/email',
    access: 'user',
    body: z.object({email: emailSchema}),
    response: userSchema,
    handler: ({context, user, body, language}) =>
      changeEmail(context, user, body.email, language),
  }),

  defineRoute({
    operationId: 'resendConfirmation',
    summary: 'Mail another link that confirms the address',
    method: 'post',
    path: '/account/email/confirmation',
    access: 'user',
    handler: ({context, user, language}) =>
      resendConfirmation(context, user, language),
  }),

  defineRoute({
    operationId: 'setPassword',
    summary: 'Set the password and revoke the user’s other sessions',
    method: 'put',
    path: '/account/password',
    access: 'user',
    body: z.object({password: newPasswordSchema}),
    response: userSchema,
    handler: ({context, user, body}) =>
      setPassword(context.pool, user, body.password),
  }),

  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account with its items, shares and sessions',
    method: 'delete',
    path: '/account',
    access: 'user',
    handler: ({context, user}) => deleteAccount(context.pool, user),
  }),

  defineRoute({
    operationId: 'getAccountDeletion',
    summary:
      'Tell a phone whose session has ended whether its account was deleted',
    method: 'get',
    path: '/deleted-accounts/:id',
    access: 'public',
    params: idParamsSchema,
    response: z.object({isDeleted: z.boolean()}),
    handler: async ({context, params}) => ({
      isDeleted: await isAccountDeleted(context.pool, params.id),
    }),
  }),
];

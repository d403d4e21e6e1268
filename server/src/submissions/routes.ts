import {deliverySchema} from '../deliveries/schemas';
import {defineRoute} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {pdfRequestSchema, submissionRequestSchema} from './schemas';
import {mailRequestPdf, submitParcel} from './service';

export const submissionRoutes = [
  defineRoute({
    operationId: 'submitItem',
    summary: "Mail a registration request for a parcel to its city's town hall",
    method: 'post',
    path: '/items/:id/submit',
    access: 'user',
    params: idParamsSchema,
    body: submissionRequestSchema,
    response: deliverySchema,
    handler: ({context, user, params, body, language}) =>
      submitParcel(
        context,
        {user, itemId: params.id, language: body.language ?? language},
        body,
      ),
  }),
  defineRoute({
    operationId: 'mailRequestPdf',
    summary:
      "Mail a printable registration request, with a blank line for the CNP, to the user's own address",
    method: 'post',
    path: '/items/:id/mail-pdf',
    access: 'user',
    params: idParamsSchema,
    body: pdfRequestSchema,
    response: deliverySchema,
    handler: ({context, user, params, body, language}) =>
      mailRequestPdf(
        context,
        {user, itemId: params.id, language: body.language ?? language},
        body,
      ),
  }),
];

import {createExportFileName} from '@hotar/core';
import {z} from 'zod';

import {languageOverrideSchema} from '../deliveries/schemas';
import {defineRoute, RawResponse} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {getItemSnapshot} from './item-snapshot';

export const documentRoutes = [
  defineRoute({
    operationId: 'getItemPdf',
    summary: "Download an item's details, sketch and coordinates as a PDF",
    method: 'get',
    path: '/items/:id/pdf',
    access: 'user',
    params: idParamsSchema,
    query: z.object({language: languageOverrideSchema}),
    responseContentType: 'application/pdf',
    async handler({context, user, params, query, language}) {
      const item = await getItemSnapshot(context.pool, user.id, params.id);
      const pdf = await context.documentRenderer.renderPdf({
        item,
        language: query.language ?? language,
        date: new Date(),
      });
      return new RawResponse(pdf, {
        headers: {
          'Content-Disposition': `attachment; filename="${createExportFileName([item], 'pdf')}"`,
        },
      });
    },
  }),
];

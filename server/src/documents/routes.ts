import {createExportFileName} from '@hotar/core';
import {z} from 'zod';

import {consumeAttempt} from '../auth/rateLimits';
import {languageOverrideSchema} from '../deliveries/schemas';
import {defineRoute, RawResponse} from '../http/route';
import {idParamsSchema} from '../http/schemas';
import {getOwnedItem} from '../items/repository';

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
      const item = await getOwnedItem(context.pool, user.id, params.id);
      await consumeAttempt(context, 'pdfDownloadByUser', user.id);
      const pdf = await context.documentRenderer.renderPdf({
        type: 'item',
        item,
        language: query.language ?? language,
      });
      return new RawResponse(pdf, {
        headers: {
          'Content-Disposition': `attachment; filename="${createExportFileName([item], 'pdf')}"`,
        },
      });
    },
  }),
];

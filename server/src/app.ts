import express, {type Express} from 'express';
import helmet from 'helmet';

import type {Context} from './context';
import {compressResponse} from './http/compression';
import {createErrorHandler, rejectUnknownRoute} from './http/errorHandler';
import {createRequestLogger} from './http/requestLogger';
import {mountRoute} from './http/router';
import {routes} from './routes';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compressResponse);
  for (const route of routes) {
    mountRoute(app, route, context);
  }
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}

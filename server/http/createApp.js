import express from 'express';
import helmet from 'helmet';

import { notFound } from './Refusal.js';
import { createRouter } from './createRouter.js';
import { refusalFor } from './refusalFor.js';
import { logRequests } from '../logging.js';
import { routes } from '../routes.js';

export const createApp = (services, trustProxy) => {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);

  app.use(logRequests(services.logger));
  app.use(helmet());
  app.use((request, response, next) => {
    response.set('Server-Time', services.clock.now().toISOString());
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, services));
  app.use(() => {
    throw notFound('route');
  });
  app.use((error, request, response, _next) => {
    const { status, body } = refusalFor(error, services.logger, request.route?.path);
    response.status(status).json(body);
  });

  return app;
};

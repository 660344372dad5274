import { once } from 'node:events';
import http from 'node:http';
import { Server as SocketServer } from 'socket.io';

import { createTokens } from './auth/createTokens.js';
import { createApp } from './http/createApp.js';
import { createPushGateway } from './inbox/createPushGateway.js';
import { scheduleJobs } from './jobs.js';
import { serveSockets } from './sockets/serveSockets.js';

export const createServer = ({
  pool,
  clock,
  logger,
  whatsAppSender,
  tokenSecret,
  passSigningKey,
  trustProxy = false,
}) => {
  const io = new SocketServer({ serveClient: false });
  const services = {
    pool,
    clock,
    logger,
    whatsAppSender,
    passSigningKey,
    io,
    tokens: createTokens(tokenSecret, clock),
    pushGateway: createPushGateway({ io, clock }),
  };
  const httpServer = http.createServer(createApp(services, trustProxy));
  io.attach(httpServer);
  serveSockets(services);
  let crons = [];

  return {
    services,
    httpServer,
    listen: async (port, host) => {
      await once(httpServer.listen(port, host), 'listening');
      return httpServer.address().port;
    },
    startJobs: () => {
      crons = scheduleJobs(services);
    },
    /** Resolves once the requests under way are answered. */
    close: async () => {
      crons.forEach((cron) => cron.stop());
      await io.close();
    },
  };
};

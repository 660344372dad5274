import { once } from 'node:events';
import http from 'node:http';
import { Server as SocketServer } from 'socket.io';

import { createTokens } from './auth/createTokens.js';
import { createCodeSender } from './auth/reset/createCodeSender.js';
import { createSidePool } from './database/createPool.js';
import { createApp } from './http/createApp.js';
import { createRateLimits } from './http/createRateLimits.js';
import { createPushGateway } from './inbox/createPushGateway.js';
import { scheduleJobs } from './jobs.js';
import { MAX_MESSAGE_BYTES } from './sockets/limits.js';
import { linkServers } from './sockets/linkServers.js';
import { serveSockets } from './sockets/serveSockets.js';
import { createBusAlerts } from './tracking/createBusAlerts.js';
import { createLiveFeed } from './tracking/createLiveFeed.js';
import { createRoadMemory } from './tracking/history.js';
import { passPublicKey } from '../domain/pass.js';

// Fixes have their own, so that a rush of other requests doesn't hold the buses up.
const FIX_CONNECTIONS = 3;

const createServices = ({ pool, clock, logger, whatsAppSender, tokenSecret, passSigningKey }) => {
  const io = new SocketServer({ serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
  const pushGateway = createPushGateway({ io, clock });
  const tokens = createTokens(tokenSecret, clock);
  const roadOf = createRoadMemory(pool);
  return {
    pool,
    fixPool: createSidePool({ pool, logger }, FIX_CONNECTIONS),
    clock,
    logger,
    whatsAppSender,
    passSigningKey,
    passPublicKey: passPublicKey(passSigningKey),
    io,
    pushGateway,
    roadOf,
    tokens,
    codeSender: createCodeSender({ whatsAppSender, clock, logger }),
    rateLimits: createRateLimits({ pool, tokens }),
    liveFeed: createLiveFeed({ io, pool, clock, roadOf }),
    alertIfBusIsNear: createBusAlerts({ pool, clock, pushGateway }),
  };
};

// On closing, Node drops only the connections that are idle then. A proxy would keep using the rest.
const dropConnectionsOnceAnswered = (httpServer) =>
  httpServer.on('request', (request, response) => {
    response.on('close', () => {
      if (!httpServer.listening) httpServer.closeIdleConnections();
    });
  });

export const createServer = ({ trustProxy = false, ...options }) => {
  const services = createServices(options);
  const httpServer = http.createServer(createApp(services, trustProxy));
  dropConnectionsOnceAnswered(httpServer);
  services.io.attach(httpServer);
  serveSockets(services);
  let link = null;
  let scheduledJobs = [];

  return {
    services,
    httpServer,
    listen: async (port, host) => {
      await once(httpServer.listen(port, host), 'listening');
      link = linkServers(services);
      await link.ready();
      return httpServer.address().port;
    },
    startJobs: () => {
      scheduledJobs = scheduleJobs(services);
    },
    /** Resolves once the jobs and the requests under way are done. */
    close: async () => {
      await Promise.all(scheduledJobs.map((job) => job.stop()));
      await link?.ready();
      await services.io.close();
      await link?.close();
      await services.fixPool.end();
    },
  };
};

import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

export const ACCEPTED = { messaging_product: 'whatsapp', messages: [{ id: 'wamid.1' }] };

/** WhatsApp's Cloud API on this machine, for the tests of one file. Each test gives the answers. */
export const setUpWhatsAppMock = () => {
  const httpServer = http.createServer();

  beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));

  afterAll(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });

  return {
    url: () => `http://127.0.0.1:${httpServer.address().port}`,
    /** Waits for the next message, which hangs until its `answer` is called. */
    nextMessage: async () => {
      const [request, response] = await once(httpServer, 'request');
      return {
        path: request.url,
        authorization: request.headers.authorization,
        body: await json(request),
        answer: (status, body) => response.writeHead(status).end(JSON.stringify(body)),
      };
    },
  };
};

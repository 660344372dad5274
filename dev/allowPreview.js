const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, POST, PUT, PATCH, DELETE'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
  ['Access-Control-Expose-Headers', 'Server-Time'],
  ['Access-Control-Max-Age', '600'],
]);

/** Lets the browser preview call the API. Phones need no CORS, so the server itself has none. */
export const allowPreview = (httpServer) => {
  const handlers = httpServer.listeners('request');
  httpServer.removeAllListeners('request');

  httpServer.on('request', (request, response) => {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else handlers.forEach((handle) => handle(request, response));
  });
};

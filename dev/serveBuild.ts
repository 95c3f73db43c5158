import { resolve } from 'node:path';
import express from 'express';
import { HOST, PORTS } from './local';

const root = resolve('dev/browser/dist');

/** Serves the browser's production build, and gives the function that stops it. */
export default function serveBuild() {
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(PORTS.build, HOST);
  return () => server.close().closeAllConnections();
}

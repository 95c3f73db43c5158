// Serves the browser build for tests, screenshots and benchmarks.
import { resolve } from 'node:path';
import express from 'express';
import { HOST, PORTS } from './local';

const root = resolve('dev/browser/dist');

express()
  .use(express.static(root))
  .use((_request, response) => response.sendFile('index.html', { root }))
  .listen(PORTS.build, HOST);

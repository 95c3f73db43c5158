import { parse as parseQuery } from 'node:querystring';
import compression from 'compression';
import express, { type ErrorRequestHandler, type Request, type Response } from 'express';
import { FILE_NAME_HEADER, fileAnswerSchema, hasBody, type Call, type FileAnswer } from '@domain/calls/call';
import { notFound, Refusal } from '@domain/refusal';
import type { Backend } from '../backend';
import { checkedInput, failureAnswer } from './failures';
import type { Route } from './route';

interface HttpAppParts<Context> {
  backend: Backend;
  identify: (backend: Backend, authorization?: string) => Promise<Context>;
  routes: Route<Context>[];
  /** Routes that answer without a token. */
  openRoutes?: Route<Backend>[];
  requestBytes: number;
}

function sentFields(call: Call, request: Request): object {
  // The platform's own query parser turns a long run of one parameter into an object.
  if (!hasBody(call)) return parseQuery(new URL(request.url, 'http://host').search.slice(1));
  const body: unknown = request.body ?? {};
  if (Buffer.isBuffer(body)) return { bytes: body };
  if (typeof body !== 'object' || Array.isArray(body)) throw new Refusal('invalid', 'Send a JSON object.');
  return { ...body };
}

function readInput(call: Call, request: Request & { rawBody?: Buffer }, requestBytes: number) {
  if ((request.rawBody?.length ?? 0) > requestBytes) {
    throw new Refusal('too_large', `A request may have at most ${requestBytes} bytes.`);
  }
  return checkedInput(call, { ...sentFields(call, request), ...request.params });
}

function sendAnswer(call: Call, response: Response, answer: unknown) {
  if (call.output !== fileAnswerSchema) return response.json(answer);
  const { fileName, contentType, bytes } = answer as FileAnswer;
  response.set({
    [FILE_NAME_HEADER]: encodeURIComponent(fileName),
    'access-control-expose-headers': FILE_NAME_HEADER,
  });
  return response.attachment(fileName).type(contentType).send(bytes);
}

const sendError: ErrorRequestHandler = (thrown: unknown, _request, response, _next) => {
  const { status, error } = failureAnswer(
    thrown instanceof URIError ? new Refusal('invalid', 'The path is not well encoded.') : thrown,
  );
  response.status(status).json(error);
};

export function createHttpApp<Context>(parts: HttpAppParts<Context>) {
  const { backend, identify, routes, openRoutes = [], requestBytes } = parts;
  const app = express().disable('x-powered-by').disable('etag').use(compression());

  function mount<Given>(
    { call, handle }: Route<Given>,
    contextOf: (request: Request) => Given | Promise<Given>,
  ) {
    app[call.method.toLowerCase() as Lowercase<Call['method']>](call.path, async (request, response) => {
      const context = await contextOf(request);
      sendAnswer(call, response, await handle(context, readInput(call, request, requestBytes)));
    });
  }
  const caller = (request: Request) => identify(backend, request.headers.authorization);

  app.use((_request, response, next) => {
    response.set({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    next();
  });
  for (const open of openRoutes) mount(open, () => backend);
  for (const guarded of routes) mount(guarded, caller);
  app.use(async (request) => {
    await caller(request);
    throw notFound('call');
  });
  return app.use(sendError);
}

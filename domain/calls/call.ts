import { isNil } from 'es-toolkit';
import * as z from 'zod';

/** One HTTP call. Client and server both take their types and checks from it. */
export interface Call<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` stands for the input's field of that name. The other fields are the query or the JSON body. */
  path: string;
  input: Input;
  output: Output;
}

export type Sent<C extends Call> = z.input<C['input']>;
export type Received<C extends Call> = z.output<C['input']>;
export type Answer<C extends Call> = z.output<C['output']>;

export const defineCall = <Input extends z.ZodType, Output extends z.ZodType>(call: Call<Input, Output>) =>
  call;

/** An input field named `bytes` travels as the raw body. */
export const bytesSchema = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value), 'expected raw bytes');

/** As a call's output: the answer is the file itself, not JSON. */
export const fileAnswerSchema = z.object({
  fileName: z.string(),
  contentType: z.string(),
  bytes: bytesSchema,
});
export type FileAnswer = z.infer<typeof fileAnswerSchema>;
export type FileCall = Call<z.ZodType, typeof fileAnswerSchema>;

/** A file's name, percent-encoded, for clients that would otherwise have to parse Content-Disposition. */
export const FILE_NAME_HEADER = 'x-file-name';

export const errorAnswerSchema = z.object({ code: z.string(), message: z.string() });

export const hasBody = ({ method }: Call) => method !== 'GET' && method !== 'DELETE';

type QueryValue = string | number | boolean | null | undefined;

function toQuery(fields: Record<string, unknown>): string {
  const pairs = Object.entries(fields as Record<string, QueryValue | QueryValue[]>).flatMap(
    ([name, values]) =>
      [values].flat().flatMap((value) => (isNil(value) ? [] : `${name}=${encodeURIComponent(value)}`)),
  );
  return pairs.length > 0 ? `?${pairs.sort().join('&')}` : '';
}

/** Lays a call's input out as an HTTP request. Equal inputs give equal paths, so a path can be a cache key. */
export function toRequest<C extends Call>(call: C, input: Sent<C>) {
  const { bytes, ...fields } = input as Record<string, unknown> & { bytes?: Uint8Array<ArrayBuffer> };
  const path = call.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = fields[name] as string | number;
    delete fields[name];
    return encodeURIComponent(value);
  });
  const { method } = call;
  const headers: Record<string, string> = {};
  if (!hasBody(call)) return { method, headers, path: path + toQuery(fields) };
  headers['content-type'] = bytes ? 'application/octet-stream' : 'application/json';
  return { method, headers, path, body: bytes ?? JSON.stringify(fields) };
}

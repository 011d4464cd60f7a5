import { onlineManager } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { getSessionToken, refreshSession } from '../session';
import { ApiError } from './api-error';
import { sendRequest } from './http';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathsWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export type ResponseOf<M extends Method, P extends keyof paths> = paths[P][M] extends {
  responses: infer Responses;
}
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type BodyOf<M extends Method, P extends keyof paths> = paths[P][M] extends {
  requestBody: infer Body;
}
  ? Body extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : JsonOf<Body>
  : undefined;

type ParametersOf<M extends Method, P extends keyof paths> = paths[P][M] extends {
  parameters: infer Parameters;
}
  ? Parameters
  : never;

type RequestOptions<M extends Method, P extends keyof paths> = ParametersOf<M, P> &
  Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> & { body?: BodyOf<M, P> };

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  header?: Record<string, string>;
  body?: unknown;
}

async function callRoute<Result>(
  method: Method,
  pathTemplate: string,
  { path, query, header, body, ...config }: UntypedOptions = {},
): Promise<Result> {
  const route = `${method.toUpperCase()} ${pathTemplate}`;
  if (method !== 'get' && getSessionToken() && !onlineManager.isOnline()) {
    throw new ApiError(route, 0, { code: 'offline' });
  }
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(path?.[name] ?? ''),
  );
  const sendWithToken = (token: string | undefined) =>
    sendRequest<Result>(route, {
      ...config,
      method,
      url,
      params: query,
      data: body,
      headers: { ...header, Authorization: token && `Bearer ${token}` },
    });

  const sessionToken = getSessionToken();
  try {
    return await sendWithToken(sessionToken);
  } catch (error) {
    if (!sessionToken || !(error instanceof ApiError) || error.status !== 401) throw error;
    return sendWithToken(await refreshSession(sessionToken));
  }
}

function createMethod<M extends Method>(method: M) {
  return <P extends PathsWith<M>>(pathTemplate: P, options?: RequestOptions<M, P>) =>
    callRoute<ResponseOf<M, P>>(method, pathTemplate, options as UntypedOptions | undefined);
}

/** Typed by the server's OpenAPI file: `api.get('/sales/{id}', { path: { id } })`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};

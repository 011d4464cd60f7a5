import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Session, User } from '../db/schema/accounts.ts';
import type { Operator } from '../db/schema/operators.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Locale } from '../domain/locale.ts';

/** Who is calling, for each access level. `scanner` routes admit admins too. */
export interface Callers {
  public: object;
  partner: { partner: User; session: Session };
  scanner: { operator: Operator };
  admin: { operator: Operator };
}
export type Access = keyof Callers;

type OptionalSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** Arrays that an operation returns may be readonly or cached; the schema only describes them. */
type Result<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;

export interface UploadDeclaration<FileName extends string = string> {
  fileNames: readonly FileName[];
  maxFileMegabytes: number;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params extends OptionalSchema = OptionalSchema,
  Query extends OptionalSchema = OptionalSchema,
  Headers extends OptionalSchema = OptionalSchema,
  Body extends z.ZodType | undefined = z.ZodType | undefined,
  Output extends z.ZodType | undefined = z.ZodType | undefined,
  FileName extends string = string,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's syntax: `/sales/:id`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** Keyed by lower-case header name. */
  headers?: Headers;
  /** JSON, or the text parts of a multipart body when `upload` is set. */
  body?: Body;
  upload?: UploadDeclaration<FileName>;
  /** Validates the handler's result and strips undeclared fields. Without it the status is 204. */
  response?: Output;
  /** Set instead of `response` when the handler sends a file through `response` itself. */
  responseContentType?: string;
  status?: 200 | 201;
  handle(
    context: Callers[RouteAccess] & {
      dependencies: Dependencies;
      /** From Accept-Language. */
      locale: Locale;
      params: Parsed<Params>;
      query: Parsed<Query>;
      headers: Parsed<Headers>;
      body: Parsed<Body>;
      files: Record<FileName, Buffer>;
      request: Request;
      response: Response;
    },
  ): Promise<Result<Output>> | Result<Output>;
}

/** One declaration gives a route its validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends OptionalSchema = undefined,
  Query extends OptionalSchema = undefined,
  Headers extends OptionalSchema = undefined,
  Body extends z.ZodType | undefined = undefined,
  Output extends z.ZodType | undefined = undefined,
  FileName extends string = never,
>(route: Route<RouteAccess, Params, Query, Headers, Body, Output, FileName>): Route {
  return route as Route;
}

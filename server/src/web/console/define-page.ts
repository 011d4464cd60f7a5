import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Operator } from '../../db/schema/operators.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Locale } from '../../domain/locale.ts';
import type { ApiError } from '../../errors.ts';
import type { UploadDeclaration } from '../../http/define-route.ts';
import type { ConsoleText } from '../../i18n/console/console-text.ts';
import type { Formatter } from './formatter.ts';
import type { View } from './view.ts';

/** `scanner` pages admit admins too. */
type PageAccess = 'public' | 'scanner' | 'admin';

type OptionalSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A submitted form. A name that was sent several times has an array. */
export type FormValues = Record<string, string | string[] | undefined>;

export interface Redirect {
  redirectUrl: string;
  /** Shown once, on the next page. */
  notice?: keyof ConsoleText['notices'];
}

export interface BaseContext {
  dependencies: Dependencies;
  locale: Locale;
  text: ConsoleText;
  format: Formatter;
  /** Today's date in Cancún. */
  today: string;
  /** Set when the page is rendered again after its form was refused. */
  refusal?: ApiError;
  request: Request;
  response: Response;
}

export type OperatorContext = BaseContext & { operator: Operator };

type PageContext<Access, Params, Query> = (Access extends 'public'
  ? BaseContext
  : OperatorContext) & { params: Parsed<Params>; query: Parsed<Query> };

export interface Page<
  Access extends PageAccess = PageAccess,
  Params extends OptionalSchema = OptionalSchema,
  Query extends OptionalSchema = OptionalSchema,
  FileName extends string = string,
> {
  /** Below /console, in Express's syntax. */
  path: string;
  access: Access;
  params?: Params;
  query?: Query;
  upload?: UploadDeclaration<FileName>;
  /** Answers GET. Returns undefined after sending a file or JSON through `response`. */
  render(context: PageContext<Access, Params, Query>): Promise<View | Redirect | undefined> | View;
  /** Answers POST. When it is refused, `render` shows the form again with its input and errors. */
  submit?(
    context: PageContext<Access, Params, Query> & {
      form: FormValues;
      files: Record<FileName, Buffer>;
    },
  ): Promise<View | Redirect>;
}

export function definePage<
  Access extends PageAccess,
  Params extends OptionalSchema = undefined,
  Query extends OptionalSchema = undefined,
  FileName extends string = never,
>(page: Page<Access, Params, Query, FileName>): Page {
  return page as Page;
}

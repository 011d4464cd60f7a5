import { readFileSync } from 'node:fs';
import { createTestPhoto } from '../support/identity-factories.ts';
import type { PopulatedAccount } from '../support/populated-account.ts';
import type { TestServer } from '../support/test-server.ts';
import { buildUrl } from './malformed-values.ts';
import { buildValidValues, pickValues } from './valid-values.ts';

interface Schema {
  $ref?: string;
  format?: string;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface OperationEntry {
  tags: [access: 'public' | 'partner' | 'scanner' | 'admin'];
  parameters?: { name: string; in: Location; required?: boolean }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

type Location = 'path' | 'query' | 'header' | 'json' | 'form' | 'file';

const document: {
  paths: Record<string, Record<string, OperationEntry>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

const photo = await createTestPhoto({ width: 32, height: 32 }).toBuffer();

function listBodyFields({ requestBody }: OperationEntry) {
  return Object.entries(requestBody?.content ?? {}).flatMap(([contentType, { schema }]) => {
    const schemaName = schema.$ref?.split('/').at(-1);
    const { properties = {}, required = [] } =
      document.components.schemas[schemaName ?? ''] ?? schema;
    const textLocation: Location = contentType === 'application/json' ? 'json' : 'form';
    return Object.entries(properties).map(([name, { format }]) => ({
      name,
      in: format === 'binary' ? ('file' as const) : textLocation,
      required: required.includes(name),
    }));
  });
}

/** Every operation of openapi.json, with its parameters and body properties as `fields`. */
export const API_OPERATIONS = Object.entries(document.paths).flatMap(([path, entries]) =>
  Object.entries(entries).map(([method, entry]) => ({
    title: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    access: entry.tags[0],
    fields: [...(entry.parameters ?? []), ...listBodyFields(entry)],
  })),
);

export type ApiOperation = (typeof API_OPERATIONS)[number];

export function listRequiredNames({ fields }: ApiOperation): string[] {
  return fields.filter((field) => field.required).map((field) => field.name);
}

export function buildRequiredValues(account: PopulatedAccount, operation: ApiOperation) {
  return pickValues(buildValidValues(account, operation.path), listRequiredNames(operation));
}

export function selectToken(account: PopulatedAccount, { access }: ApiOperation): string {
  return access === 'partner' ? account.partner.sessionToken : account.operator.apiKey;
}

/**
 * Sends each of `values` where the operation declares it. A file defaults to a valid photo.
 * `jsonText` replaces the JSON body.
 */
export async function callOperation(
  server: TestServer,
  { method, path, fields }: ApiOperation,
  values: Record<string, unknown>,
  token?: string,
  jsonText?: string,
) {
  const headers = new Headers(token ? { Authorization: `Bearer ${token}` } : {});
  const json: Record<string, unknown> = {};
  const form = new FormData();
  const queryNames: string[] = [];
  for (const { name, in: location } of fields) {
    const value = values[name];
    if (location === 'file') form.set(name, new Blob([value === undefined ? photo : `${value}`]));
    if (value === undefined) continue;
    if (location === 'query') queryNames.push(name);
    if (location === 'header') headers.set(name, encodeURIComponent(`${value}`));
    if (location === 'json') json[name] = value;
    if (location === 'form') form.set(name, `${value}`);
  }

  const isJson = fields.some((field) => field.in === 'json');
  if (isJson) headers.set('Content-Type', 'application/json');
  const formBody = fields.some((field) => field.in === 'file') ? form : undefined;
  const response = await fetch(`${server.url}${buildUrl(path, values, queryNames)}`, {
    method,
    headers,
    body: isJson ? (jsonText ?? JSON.stringify(json)) : formBody,
  });
  return { status: response.status, text: await response.text() };
}

import type { FormValues } from './define-page.ts';

/** The values of a group of checkboxes. */
export function readList(form: FormValues, name: string): string[] {
  return [form[name] ?? []].flat().filter((value) => typeof value === 'string');
}

export function readText(form: FormValues, name: string): string {
  return readList(form, name)[0]?.trim() ?? '';
}

export function readFlag(form: FormValues, name: string): boolean {
  return readText(form, name) === 'true';
}

/** The non-blank lines of a text area. */
export function readLines(form: FormValues, name: string): string[] {
  return readText(form, name)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

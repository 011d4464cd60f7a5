import type { Block, EmptyState, Field, Option, TableBlock, Value, View } from './view.ts';

interface Column<Item> {
  label: string;
  isNumeric?: boolean;
  /** Holds buttons, and is not printed. */
  isActions?: boolean;
  getValue(item: Item): Value;
}

/** A table with a pager when `page` has a `nextCursor`. A link in the first column opens the row. */
export function createTable<Item>(
  page: { items: Item[]; nextCursor?: string | null },
  columns: Column<Item>[],
  emptyState?: EmptyState,
): TableBlock {
  return {
    type: 'table',
    columns,
    rows: page.items.map((item) => columns.map((column) => column.getValue(item))),
    nextCursor: page.nextCursor,
    emptyState,
  };
}

/** One option per entry of `labels`, after an option with an empty value if `blankLabel` is given. */
export function createOptions(labels: Record<string, string>, blankLabel?: string): Option[] {
  const options = Object.entries(labels).map(([value, label]) => ({ value, label }));
  return blankLabel === undefined ? options : [{ value: '', label: blankLabel }, ...options];
}

export function createSearchField(label: string, value: string | undefined): Field {
  return { name: 'q', control: 'search', label, value, attributes: { maxlength: '100' } };
}

/** The browser refuses a half-typed year such as 0027, for which the page would answer 404. */
export function createDateFilterField(label: string, value: string | undefined): Field {
  const attributes = { min: '2000-01-01', max: '2099-12-31' };
  return { name: 'date', control: 'date', label, value, attributes };
}

export interface Confirmation {
  title: string;
  /** What the action will do. */
  warning: string;
  /** What the action applies to. */
  summary?: Block;
  fields?: Field[];
  submitLabel: string;
  isDestructive?: boolean;
  /** Highlights the warning of an action that is not destructive. */
  isUnusual?: boolean;
  backUrl: string;
}

/** A page that asks before an action. */
export function createConfirmView(confirmation: Confirmation): View {
  const {
    title,
    warning,
    summary,
    fields = [],
    submitLabel,
    isDestructive,
    isUnusual,
    backUrl,
  } = confirmation;
  return {
    title,
    backUrl,
    isNarrow: true,
    blocks: [
      summary,
      {
        type: 'banner',
        tone: isDestructive || isUnusual ? 'warning' : 'primary',
        message: warning,
      },
      { type: 'form', groups: [{ fields }], submitLabel, isDestructive, cancelUrl: backUrl },
    ],
  };
}

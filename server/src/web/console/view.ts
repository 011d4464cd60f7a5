// A console page describes itself with these types; templates/console/ draws them.

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
export type IconName = keyof typeof import('ionicons/icons');

export interface Link {
  label: string;
  href: string;
  iconName?: IconName;
  /** A link without a variant is an outline button. */
  variant?: 'primary' | 'danger';
}

export interface RichValue {
  text: string;
  caption?: string | null;
  href?: string;
  imageUrl?: string;
  /** Shows the text as a pill. */
  tone?: Tone;
}

/** A table cell or a detail. Null and undefined mean that there is no value. */
export type Value = RichValue | Link[] | string | number | null | undefined;

export interface Option {
  value: string;
  label: string;
  caption?: string;
}

export interface Field {
  /** Equals the path of the field's validation errors. */
  name: string;
  label?: string;
  /** Defaults to `text`. */
  control?:
    | 'text'
    | 'email'
    | 'tel'
    | 'date'
    | 'search'
    | 'file'
    | 'hidden'
    | 'textarea'
    | 'select'
    | 'radios'
    | 'checkboxes';
  value?: string | number | readonly (string | number)[] | null;
  options?: Option[];
  /** Values that a text control offers while the person types. */
  suggestions?: string[];
  hint?: string;
  isOptional?: boolean;
  /** Columns out of six on a wide screen; defaults to all six. */
  columnSpan?: 2 | 3;
  /** Further HTML attributes of the control. */
  attributes?: Record<string, string>;
}

export interface EmptyState {
  iconName: IconName;
  title: string;
  message: string;
  action?: Link;
}

export interface TableBlock {
  type: 'table';
  title?: string;
  caption?: string;
  actions?: Link[];
  columns: { label: string; isNumeric?: boolean; isActions?: boolean }[];
  rows: Value[][];
  nextCursor?: string | null;
  emptyState?: EmptyState;
}

export interface FormBlock {
  type: 'form';
  /** Defaults to the page's own URL. */
  action?: string;
  groups: { title?: string; fields: Field[] }[];
  submitLabel: string;
  isDestructive?: boolean;
  cancelUrl?: string;
}

export interface FiltersBlock {
  type: 'filters';
  fields?: Field[];
  /** Each chip sets the query parameter `name`; an empty value removes it. */
  chips?: { name: string; value?: string; options: Option[] };
}

export interface ImageItem {
  url: string;
  label: string;
  /** Opens the image at full size. */
  href?: string;
  actions?: (Link & { isPost?: boolean })[];
}

export type Block =
  | TableBlock
  | FormBlock
  | FiltersBlock
  | { type: 'banner'; tone: Tone; message: string }
  | { type: 'details'; title?: string; rows: [label: string, value: Value][]; actions?: Link[] }
  | { type: 'stats'; items: { label: string; value: string | number; tone?: Tone }[] }
  | { type: 'tabs'; links: Link[] }
  | { type: 'timeline'; title: string; items: { text: string; caption: string }[] }
  | { type: 'images'; items: ImageItem[] }
  | ({ type: 'empty-state' } & EmptyState)
  | { type: 'links'; title?: string; items: (Link & { caption?: string; count?: number })[] }
  | { type: 'hero'; label: string; value: string; unit: string; caption: string; action: Link }
  | { type: 'scanner'; productField: Field; codeField: Field }
  | {
      type: 'scan-result';
      outcome: string;
      tone: Tone;
      iconName: IconName;
      title: string;
      message: string;
      details: [label: string, value: Value][];
      /** The fields of a button that repeats the check-in with `allowDateMismatch`. */
      overrideFields?: Field[];
    }
  | { type: 'account' };

/** `false`, null and undefined stand for a block or link that does not apply. */
type Conditional<Item> = Item | false | null | undefined;

export interface View {
  title: string;
  subtitle?: string;
  status?: RichValue;
  /** On a phone, a page with a back button has no tab bar, as in the app. */
  backUrl?: string;
  actions?: Conditional<Link>[];
  isNarrow?: boolean;
  isPrintable?: boolean;
  blocks: Conditional<Block>[];
  /** A second column on a wide screen. */
  asideBlocks?: Conditional<Block>[];
}

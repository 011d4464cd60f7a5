import type { RichValue, Tone } from './view.ts';

/** The same state has the same colour on every page. */
const STATE_TONES = {
  awaiting_payment: 'warning',
  pending: 'warning',
  held: 'warning',
  missing_tax_data: 'warning',
  new: 'primary',
  scheduled: 'primary',
  processing: 'primary',
  checked_in: 'success',
  approved: 'success',
  won: 'success',
  paid: 'success',
  sent: 'success',
  issued: 'success',
  active: 'success',
  no_show: 'danger',
  refunded: 'danger',
  rejected: 'danger',
  failed: 'danger',
  suspended: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
  contacted: 'neutral',
  lost: 'neutral',
  none: 'neutral',
  inactive: 'neutral',
  not_requested: 'neutral',
} satisfies Record<string, Tone>;

export function toStatus<State extends keyof typeof STATE_TONES>(
  labels: Record<NoInfer<State>, string>,
  state: State,
): RichValue {
  return { text: labels[state], tone: STATE_TONES[state] };
}

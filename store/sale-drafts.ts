import type { Departure } from '@domain/availability';
import { DAY_MS } from '@domain/calendar';
import type { Party } from '@domain/commission';
import type { Locale } from '@domain/locale';
import type { PhoneInput } from '@/utils/phone';
import { definePartnerValue } from './partner-values';

export interface SaleFormValues {
  /** Null until the availability is known. */
  departure: Departure | null;
  party: Party;
  customerName: string;
  customerPhone: PhoneInput;
  customerEmail: string;
  /** Null until the partner chooses; the phone's country decides meanwhile. */
  customerLocale: Locale | null;
  flightNumber: string;
  pickupLocation: string;
  notes: string;
  leadId: string | null;
}

/** The key stays with the values, so a submit that is repeated after a restart creates no second sale. */
export interface SaleDraft {
  values: SaleFormValues;
  idempotencyKey: string;
}

const savedDrafts = definePartnerValue<Record<string, SaleDraft & { savedAtMs: number }>>(
  'saleDrafts',
  {},
);

/** A draft lasts as long as the payment link that its submit may have created. */
function readLiveDrafts() {
  const entries = Object.entries(savedDrafts.get());
  return Object.fromEntries(entries.filter(([, draft]) => Date.now() - draft.savedAtMs < DAY_MS));
}

export function findSaleDraft(draftId: string): SaleDraft | undefined {
  return readLiveDrafts()[draftId];
}

export function saveSaleDraft(draftId: string, draft: SaleDraft): void {
  savedDrafts.set({ ...readLiveDrafts(), [draftId]: { ...draft, savedAtMs: Date.now() } });
}

export function deleteSaleDraft(draftId: string): void {
  const { [draftId]: _deletedDraft, ...otherDrafts } = readLiveDrafts();
  savedDrafts.set(otherDrafts);
}

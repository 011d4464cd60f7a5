import type { AnyFormApi } from '@tanstack/react-form';
import type { KycPhotoName, KycValues } from '@/store/api/identity';
import { queryClient } from '@/store/query-client';
import { recoverPickedPhoto } from './pick-photo';

/** The form's state while a picker covers the app. Android may destroy the activity meanwhile. */
interface OpenPick {
  photoName: KycPhotoName;
  values: KycValues;
}

// The query cache outlives the activity, keeps this off the disk, and is erased on sign-out.
const QUERY_KEY = ['open-pick'];
queryClient.setQueryDefaults(QUERY_KEY, { gcTime: Infinity });

export function saveOpenPick(pick: OpenPick): void {
  queryClient.setQueryData(QUERY_KEY, pick);
}

export function clearOpenPick(): void {
  queryClient.removeQueries({ queryKey: QUERY_KEY });
}

/** Fills a new form with the values and the photo of a pick that never returned. */
export async function restoreOpenPick(form: AnyFormApi): Promise<void> {
  const pick = queryClient.getQueryData<OpenPick>(QUERY_KEY);
  if (!pick) return;
  clearOpenPick();
  for (const [name, value] of Object.entries(pick.values)) form.setFieldValue(name, value);
  const uri = await recoverPickedPhoto();
  if (uri) form.setFieldValue(pick.photoName, uri);
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/services/services';
import { invalidateQueryRoots, queryClient } from '../query-client';
import { reportError } from '../report-error';
import { meQueryOptions } from './account';
import { api, type Schemas } from './client';

export type KycSubmission = Schemas['KycSubmission'];
export type KycPhotoName = 'idPhoto' | 'selfie';

/** Each photo is the URI of a local JPEG. */
export type KycValues = Record<
  'legalName' | 'birthDate' | 'curp' | 'rfc' | KycPhotoName,
  string
> & {
  hasConsented: boolean;
};

/** Two photos on a weak mobile signal outlast the default timeout. */
const UPLOAD_TIMEOUT_MS = 120_000;

// Identity data must never be PERSISTED.
export function useKycSubmission() {
  return useQuery({ queryKey: ['kyc'], queryFn: () => api.get('/kyc') });
}

/** `uploadProgress` is from 0 to 1. */
export function useSubmitKyc() {
  const { createUploadPart, deletePickedPhotos } = useServices();
  const [uploadProgress, setUploadProgress] = useState(0);
  const { mutateAsync: submitKyc, isPending } = useMutation({
    async mutationFn({ idPhoto, selfie, ...fields }: KycValues) {
      setUploadProgress(0);
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
      body.append('idPhoto', await createUploadPart(idPhoto, 'id-photo.jpg'));
      body.append('selfie', await createUploadPart(selfie, 'selfie.jpg'));
      return api.post('/kyc', {
        body,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
      });
    },
    onSuccess(submission) {
      deletePickedPhotos().catch(reportError);
      queryClient.setQueryData(['kyc'], submission);
      queryClient.setQueryData(
        meQueryOptions.queryKey,
        (me) => me && { ...me, kycState: submission.state, kycRejectReason: null },
      );
    },
    // The server may have stored a submission whose response was lost.
    onError: () => void invalidateQueryRoots('me'),
    meta: { hasInlineError: true },
  });
  return { submitKyc, isPending, uploadProgress };
}

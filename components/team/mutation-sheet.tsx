import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/utils/toast';

interface MutationSheetProps<Variables> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isPending' | 'error'
> {
  mutation: UseMutationResult<unknown, Error, Variables>;
  variables: Variables;
  successMessage: string;
}

/** Confirms `mutation`, runs it, and stays open with the error when it fails. */
export function MutationSheet<Variables>({
  mutation,
  variables,
  successMessage,
  onClose,
  ...sheet
}: MutationSheetProps<Variables>) {
  function closeSheet() {
    mutation.reset();
    onClose();
  }

  // The callbacks of `mutate` would be dropped: leaving or dissolving unmounts this sheet first.
  async function runMutation() {
    try {
      await mutation.mutateAsync(variables);
    } catch {
      return;
    }
    closeSheet();
    showToast({ tone: 'success', title: successMessage });
  }

  return (
    <ConfirmSheet
      {...sheet}
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={runMutation}
      onClose={closeSheet}
    />
  );
}

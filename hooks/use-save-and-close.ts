import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

/** The submit of a form screen that closes once `mutation` succeeds. */
export function useSaveAndClose<Variables>(
  mutation: UseMutationResult<unknown, Error, Variables>,
  successMessage: string,
) {
  const navigation = useNavigation();

  // Not in `onSuccess`, which can run before the render that turns the screen's DiscardGuard off.
  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  function saveAndClose(variables: Variables, onError?: (error: Error) => void) {
    if (mutation.isPending) return;
    mutation.mutate(variables, {
      onError,
      onSuccess() {
        playSuccessHaptic();
        showToast({ tone: 'success', title: successMessage });
      },
    });
  }

  /** While `isSaving`, a DiscardGuard must let the screen close. */
  return { saveAndClose, isSaving: mutation.isPending || mutation.isSuccess };
}

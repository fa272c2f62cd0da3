import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { DefaultValues, FieldValues, useForm, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAppDispatch } from '../../hooks/useAppStore';
import { Draft, useDraft } from '../../hooks/useDraft';
import { invalidateStoredData } from '../../store/api';
import { showToast } from '../../store/toastSlice';
import { DraftKey } from '../../types/draft';
import { useExitGuard } from './useExitGuard';

interface DraftFormOptions<Input extends FieldValues, Output, Result> {
  draftKey: DraftKey;
  schema: z.ZodType<Output, Input>;
  /** Must survive a JSON round trip: use null or an empty string, not undefined. */
  defaultValues: DefaultValues<Input>;
  saveValues(values: Output): Promise<Result>;
  successMessage?: string;
  /** Navigates away from the form. */
  onSaved(result: Result): void;
}

export interface DraftFormState {
  draftStatus: Draft['status'];
  isDirty: boolean;
  isSaving: boolean;
  saveError: unknown;
  submitForm(): Promise<void>;
  resetForm(): void;
  /** Lets the next navigation proceed without a question, for example after a deletion. */
  allowExit(): void;
}

/** A validated form that keeps a draft, saves once and asks before its changes are discarded. */
export function useDraftForm<Input extends FieldValues, Output, Result>({
  draftKey,
  schema,
  defaultValues,
  saveValues,
  successMessage,
  onSaved,
}: DraftFormOptions<Input, Output, Result>): {
  form: UseFormReturn<Input, unknown, Output>;
  state: DraftFormState;
} {
  const dispatch = useAppDispatch();
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: zodResolver(schema) });
  const draft = useDraft(form, draftKey);
  const { isDirty, isSubmitting } = form.formState;
  const [saveError, setSaveError] = useState<unknown>(null);
  // A ref, because a second tap can arrive before the render that shows the first.
  const hasSubmitted = useRef(false);

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setSaveError(null) }),
    [subscribe],
  );

  async function deleteDraft(): Promise<void> {
    await draft.deleteDraft();
    dispatch(invalidateStoredData());
  }
  const allowExit = useExitGuard(isDirty, deleteDraft);

  async function saveOnce(values: Output): Promise<void> {
    if (hasSubmitted.current) {
      return;
    }
    hasSubmitted.current = true;
    try {
      const result = await saveValues(values);
      await deleteDraft();
      if (successMessage !== undefined) {
        dispatch(showToast({ tone: 'success', message: successMessage }));
      }
      allowExit();
      onSaved(result);
    } catch (error) {
      hasSubmitted.current = false;
      setSaveError(error);
    }
  }

  return {
    form,
    state: {
      draftStatus: draft.status,
      isDirty,
      isSaving: isSubmitting,
      saveError,
      submitForm: form.handleSubmit(saveOnce),
      resetForm: () => form.reset(),
      allowExit,
    },
  };
}

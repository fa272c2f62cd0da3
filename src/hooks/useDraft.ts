import { useEffect, useMemo, useState } from 'react';
import { FieldValues, UseFormReturn } from 'react-hook-form';
import { loadDraft, storeDraft } from '../store/draftThunks';
import { DraftKey, DraftValues } from '../types/draft';
import { createLatestValueWriter } from '../utils/async';
import { logError } from '../utils/logger';
import { useAppDispatch } from './useAppStore';

export interface Draft {
  status: 'loading' | 'restored' | 'none';
  /** Deletes the stored draft and leaves the fields as they are. */
  deleteDraft(): Promise<void>;
}

/** Restores a form's stored draft, then stores every change to its values. */
export function useDraft<Input extends FieldValues, Output>(
  { reset, subscribe, getValues }: UseFormReturn<Input, unknown, Output>,
  { ownerId, formName }: DraftKey,
): Draft {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<Draft['status']>('loading');
  const [initialJson] = useState(() => JSON.stringify(getValues()));

  const writeDraft = useMemo(
    () =>
      createLatestValueWriter((values: DraftValues | null) =>
        dispatch(storeDraft({ ownerId, formName }, values)).catch(error =>
          logError('storeDraft', error),
        ),
      ),
    [dispatch, formName, ownerId],
  );

  useEffect(() => {
    dispatch(loadDraft({ ownerId, formName }))
      .catch(error => logError('loadDraft', error))
      .then(values => {
        if (values) {
          reset({ ...getValues(), ...values }, { keepDefaultValues: true });
        }
        setStatus(values ? 'restored' : 'none');
      });
  }, [dispatch, formName, getValues, ownerId, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          writeDraft(JSON.stringify(values) === initialJson ? null : values),
      }),
    [initialJson, subscribe, writeDraft],
  );

  return { status, deleteDraft: () => writeDraft(null) };
}

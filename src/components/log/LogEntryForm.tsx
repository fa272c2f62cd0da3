import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSaveLogEntryMutation } from '../../store/logApi';
import { revealSavedLogEntry } from '../../store/logSlice';
import { showToast } from '../../store/toastSlice';
import { DraftKey } from '../../types/draft';
import { LogEntryFields } from '../../types/logEntry';
import { FormScreen } from '../forms/FormScreen';
import { useDraftForm } from '../forms/useDraftForm';
import { Divider } from '../ui/Divider';
import { LogBodyField } from './LogBodyField';
import { LogDateButton } from './LogDateButton';
import { logEntryFormSchema } from './logEntryFormSchema';
import { MoodPicker } from './MoodPicker';

interface LogEntryFormProps {
  caseId: string;
  /** Absent for a new entry. */
  logEntryId?: string;
  initialFields: LogEntryFields;
  draftKey: DraftKey;
}

export function LogEntryForm({
  caseId,
  logEntryId,
  initialFields,
  draftKey,
}: LogEntryFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [saveLogEntry] = useSaveLogEntryMutation();
  const { form, state } = useDraftForm({
    draftKey,
    schema: logEntryFormSchema,
    defaultValues: initialFields,
    saveValues: fields => saveLogEntry({ caseId, logEntryId, fields }).unwrap(),
    successMessage: 'Entry saved',
    onSaved(entry) {
      dispatch(revealSavedLogEntry(entry));
      navigation.goBack();
    },
  });
  const { control } = form;
  const dateField = useController({ control, name: 'date' }).field;
  const moodField = useController({ control, name: 'mood' }).field;
  const isNew = logEntryId === undefined;

  async function submitForm(): Promise<void> {
    await state.submitForm();
    const message = form.getFieldState('body').error?.message;
    // The error above an entry that is too long has scrolled out of view.
    if (message !== undefined && form.getValues('body').trim() !== '') {
      dispatch(showToast({ tone: 'error', message }));
    }
  }

  return (
    <FormScreen
      state={{ ...state, submitForm }}
      title={isNew ? 'New entry' : 'Edit entry'}
      submitLabel="Save entry"
    >
      <LogDateButton value={dateField.value} onChange={dateField.onChange} />
      <MoodPicker value={moodField.value} onChange={moodField.onChange} />
      <Divider />
      <LogBodyField control={control} autoFocus={isNew} />
    </FormScreen>
  );
}

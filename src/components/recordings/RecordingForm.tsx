import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { z } from 'zod';
import { useEditRecordingMutation } from '../../store/recordingApi';
import { Recording } from '../../types/recording';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../utils/textSchemas';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useDraftForm } from '../forms/useDraftForm';
import { Card } from '../ui/Card';
import { RecordingPlayer } from './RecordingPlayer';

const recordingFormSchema = z.object({
  title: buildRequiredTextSchema(MAX_TITLE_LENGTH, 'Give the recording a title'),
  notes: buildOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
});

export function RecordingForm({ recording }: { recording: Recording }): ReactNode {
  const navigation = useNavigation();
  const [editRecording] = useEditRecordingMutation();
  const { id: recordingId, caseId, title, notes } = recording;
  const { form, state } = useDraftForm({
    draftKey: { ownerId: recordingId, formName: 'recording' },
    schema: recordingFormSchema,
    defaultValues: { title, notes: notes ?? '' },
    saveValues: fields => editRecording({ caseId, recordingId, fields }).unwrap(),
    successMessage: 'Changes saved',
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen state={state} title="Edit recording" submitLabel="Save changes">
      <FormTextField control={form.control} name="title" label="Title" selectTextOnFocus />
      <Card>
        <RecordingPlayer recording={recording} />
      </Card>
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Who is speaking, where it was, and what matters in it"
        multiline
        isOptional
      />
    </FormScreen>
  );
}

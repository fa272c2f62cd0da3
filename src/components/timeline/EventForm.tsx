import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSaveEventMutation } from '../../store/timelineApi';
import { revealSavedEvent } from '../../store/timelineSlice';
import { DraftKey } from '../../types/draft';
import { EVENT_CATEGORIES, EventFields } from '../../types/event';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useDraftForm } from '../forms/useDraftForm';
import { LinksField } from '../links/LinksField';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { CategoryChip } from './CategoryChip';
import { EventDateFields } from './EventDateFields';
import { eventFormSchema, toEventFormValues } from './eventFormSchema';

interface EventFormProps {
  caseId: string;
  /** Absent for a new event. */
  eventId?: string;
  initialFields: EventFields;
  draftKey: DraftKey;
}

export function EventForm({ caseId, eventId, initialFields, draftKey }: EventFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [saveEvent] = useSaveEventMutation();
  const { form, state } = useDraftForm({
    draftKey,
    schema: eventFormSchema,
    defaultValues: toEventFormValues(initialFields),
    saveValues: fields => saveEvent({ caseId, eventId, fields }).unwrap(),
    successMessage: 'Event saved',
    onSaved(event) {
      dispatch(revealSavedEvent(event));
      navigation.goBack();
    },
  });
  const { control } = form;
  const keyField = useController({ control, name: 'isKey' }).field;
  const categoryField = useController({ control, name: 'category' }).field;
  const linksField = useController({ control, name: 'links' }).field;
  const date = useWatch({ control, name: 'date' });

  return (
    <FormScreen
      state={state}
      title={eventId ? 'Edit event' : 'New event'}
      submitLabel="Save event"
      headerActions={
        <IconButton
          label="Key event"
          icon={keyField.value ? 'star' : 'star-outline'}
          color={keyField.value ? 'warning' : 'textPrimary'}
          isChecked={keyField.value}
          onPress={() => keyField.onChange(!keyField.value)}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What happened, in a few words"
        autoFocus={initialFields.title === ''}
      />
      <EventDateFields control={control} />
      <Field label="Category">
        <ChipGroup>
          {EVENT_CATEGORIES.map(category => (
            <CategoryChip
              key={category}
              role="radio"
              category={category}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What happened, where, and who saw it?"
        multiline
        isOptional
      />
      <LinksField
        caseId={caseId}
        date={date}
        links={linksField.value}
        onUpdate={updateLinks => linksField.onChange(updateLinks(form.getValues('links')))}
      />
    </FormScreen>
  );
}

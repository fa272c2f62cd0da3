import { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { AnnotationFields } from '../../components/evidence/forms/AnnotationFields';
import {
  EMPTY_ANNOTATION,
  pastedTextFormSchema,
} from '../../components/evidence/forms/evidenceFormSchemas';
import { DuplicateDialog } from '../../components/evidence/import/DuplicateDialog';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { usePrompt } from '../../components/ui/OverlayProvider';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useImportPastedTextMutation } from '../../store/evidenceApi';
import { addPendingLinks, DuplicateAnswer } from '../../store/importSlice';
import { ImportResult } from '../../types/evidenceImport';
import { ScreenProps } from '../../types/routes';

export function PasteTextScreen({ route, navigation }: ScreenProps<'PasteText'>): ReactNode {
  const { caseId } = route.params;
  const dispatch = useAppDispatch();
  const showPrompt = usePrompt();
  const [importText] = useImportPastedTextMutation();

  async function saveText({
    text,
    title,
    ...details
  }: z.output<typeof pastedTextFormSchema>): Promise<ImportResult> {
    const request = { caseId, text, details: { ...details, title: title ?? undefined } };
    const result = await importText(request).unwrap();
    if (result.status === 'added') {
      return result;
    }
    const answer = await showPrompt<DuplicateAnswer>(close => (
      <DuplicateDialog existingId={result.item.id} onAnswer={close} />
    ));
    return answer?.shouldAdd ? importText({ ...request, allowDuplicate: true }).unwrap() : result;
  }

  const { form, state } = useDraftForm({
    draftKey: { ownerId: caseId, formName: 'pastedText' },
    schema: pastedTextFormSchema,
    defaultValues: { text: '', title: '', originalDate: null, ...EMPTY_ANNOTATION },
    saveValues: saveText,
    successMessage: 'The text is in your evidence',
    onSaved({ item }) {
      dispatch(addPendingLinks({ ...route.params, evidenceIds: [item.id] }));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen state={state} title="Paste text" submitLabel="Save text">
      <FormTextField
        control={control}
        name="text"
        label="Text"
        placeholder="Touch and hold here, then choose Paste"
        hint="Kept exactly as it is here. It cannot be edited later."
        multiline
        autoFocus
        autoCorrect={false}
        smartInsertDelete={false}
        style={styles.text}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="The first line, unless you add one"
        isOptional
      />
      <FormDateField control={control} name="originalDate" label="Date of original" isOptional />
      <FormProvider {...form}>
        <AnnotationFields caseId={caseId} />
      </FormProvider>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160, maxHeight: 280 },
});

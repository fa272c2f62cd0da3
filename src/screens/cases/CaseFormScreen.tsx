import { skipToken } from '@reduxjs/toolkit/query/react';
import { ReactNode } from 'react';
import { caseFormSchema, toCaseFormValues } from '../../components/cases/caseFormSchema';
import { useDeleteCase } from '../../components/cases/useDeleteCase';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { Button } from '../../components/ui/Button';
import { QueryScreen } from '../../components/ui/QueryView';
import { useGetCaseQuery, useSaveCaseMutation } from '../../store/caseApi';
import { Case } from '../../types/case';
import { ScreenProps } from '../../types/routes';

export function CaseFormScreen({ route, navigation }: ScreenProps<'CaseForm'>): ReactNode {
  const { caseId } = route.params;
  const caseQuery = useGetCaseQuery(caseId ?? skipToken);
  return caseId === undefined ? (
    <CaseForm navigation={navigation} />
  ) : (
    <QueryScreen query={caseQuery}>
      {record => <CaseForm navigation={navigation} record={record} />}
    </QueryScreen>
  );
}

interface CaseFormProps extends Pick<ScreenProps<'CaseForm'>, 'navigation'> {
  record?: Case;
}

function CaseForm({ navigation, record }: CaseFormProps): ReactNode {
  const [saveCase] = useSaveCaseMutation();
  const deleteCase = useDeleteCase();
  const { form, state } = useDraftForm({
    draftKey: { ownerId: record?.id ?? 'new', formName: 'case' },
    schema: caseFormSchema,
    defaultValues: toCaseFormValues(record),
    saveValues: fields => saveCase({ caseId: record?.id, fields }).unwrap(),
    successMessage: 'Case saved',
    onSaved: caseId => (record ? navigation.goBack() : navigation.replace('CaseHome', { caseId })),
  });
  const { control } = form;

  async function deleteAndExit(deletedRecord: Case): Promise<void> {
    if (await deleteCase(deletedRecord)) {
      state.allowExit();
      navigation.popToTop();
    }
  }

  return (
    <FormScreen state={state} title={record ? 'Edit case' : 'New case'} submitLabel="Save case">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="For example, Separation"
        autoFocus={!record}
      />
      <FormTextField
        control={control}
        name="otherPartyLabel"
        label="Other party"
        placeholder="A name or a neutral label"
        isOptional
      />
      <FormTextField
        control={control}
        name="jurisdictionNote"
        label="Jurisdiction"
        placeholder="County, state or country"
        isOptional
      />
      <FormDateField control={control} name="marriageDate" label="Marriage date" isOptional />
      <FormDateField control={control} name="separationDate" label="Separation date" isOptional />
      <FormTextField
        control={control}
        name="lawyerQuestions"
        label="Questions for my lawyer"
        hint="Printed on the cover of your reports."
        multiline
        isOptional
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint="Only for you. Never printed."
        multiline
        isOptional
      />
      {record && (
        <Button
          label="Delete case"
          icon="trash-can-outline"
          variant="dangerText"
          onPress={() => deleteAndExit(record)}
        />
      )}
    </FormScreen>
  );
}

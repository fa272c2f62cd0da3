import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useWatch, FormProvider } from 'react-hook-form';
import { getKindDisplay } from '../../components/evidence/evidenceDisplay';
import { AnnotationFields } from '../../components/evidence/forms/AnnotationFields';
import {
  evidenceFormSchema,
  toEvidenceFormValues,
} from '../../components/evidence/forms/evidenceFormSchemas';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { CaseItemRow } from '../../components/links/CaseItemRow';
import { Icon } from '../../components/ui/Icon';
import { QueryScreen } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { useGetEvidenceQuery, useSaveEvidenceDetailsMutation } from '../../store/evidenceApi';
import { LocalDate } from '../../types/dates';
import { EvidenceItem } from '../../types/evidence';
import { ScreenProps } from '../../types/routes';
import { toCaseItem } from '../../utils/evidenceItems';
import { formatBytes, formatEvidenceNumber, joinDetails } from '../../utils/format';

const DATE_SOURCE_HINTS = {
  exif: 'From the date saved inside the photo.',
  fileName: 'From the file name.',
  camera: 'The day you took this photo.',
  user: 'Entered by you.',
};

function getDateHint(item: EvidenceItem, date: LocalDate | null): string {
  if (date === null) {
    return 'The day it was taken, sent or written, if you know it.';
  }
  return DATE_SOURCE_HINTS[(date === item.originalDate && item.originalDateSource) || 'user'];
}

export function EvidenceFormScreen({ route }: ScreenProps<'EvidenceForm'>): ReactNode {
  const { evidenceId, isNew = false } = route.params;
  return (
    <QueryScreen query={useGetEvidenceQuery(evidenceId)}>
      {item => <EvidenceForm key={item.id} item={item} isNew={isNew} />}
    </QueryScreen>
  );
}

function EvidenceForm({ item, isNew }: { item: EvidenceItem; isNew: boolean }): ReactNode {
  const navigation = useNavigation();
  const [saveDetails] = useSaveEvidenceDetailsMutation();
  const { form, state } = useDraftForm({
    draftKey: { ownerId: item.id, formName: 'evidence' },
    schema: evidenceFormSchema,
    defaultValues: toEvidenceFormValues(item),
    saveValues: details => saveDetails({ item, details }).unwrap(),
    successMessage: 'Evidence saved',
    onSaved: () => navigation.goBack(),
  });
  const { control } = form;
  const originalDate = useWatch({ control, name: 'originalDate' });
  const number = formatEvidenceNumber(item.number);

  return (
    <FormScreen
      state={state}
      title={isNew ? `Added as ${number}` : `Edit ${number}`}
      submitLabel="Save details"
    >
      <RowGroup>
        <CaseItemRow
          item={toCaseItem(item)}
          title={item.fileName ?? item.title}
          subtitle={joinDetails(getKindDisplay(item).label, formatBytes(item.sizeBytes))}
          trailing={isNew && <Icon name="check-circle" color="success" />}
        />
      </RowGroup>
      <FormTextField control={control} name="title" label="Title" selectTextOnFocus={isNew} />
      <FormDateField
        control={control}
        name="originalDate"
        label="Date of original"
        hint={getDateHint(item, originalDate)}
        isOptional
      />
      <FormProvider {...form}>
        <AnnotationFields caseId={item.caseId} />
      </FormProvider>
    </FormScreen>
  );
}

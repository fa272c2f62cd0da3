import { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { AnnotationFields } from '../../components/evidence/forms/AnnotationFields';
import {
  annotationFormSchema,
  EMPTY_ANNOTATION,
} from '../../components/evidence/forms/evidenceFormSchemas';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AppText } from '../../components/ui/AppText';
import { useAnnotateEvidenceMutation } from '../../store/evidenceApi';
import { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/format';

export function AnnotateEvidenceScreen({
  route,
  navigation,
}: ScreenProps<'AnnotateEvidence'>): ReactNode {
  const { caseId, evidenceIds } = route.params;
  const itemCountLabel = formatCount(evidenceIds.length, 'item');
  const [annotateEvidence] = useAnnotateEvidenceMutation();
  const { form, state } = useDraftForm({
    draftKey: { ownerId: caseId, formName: 'annotation' },
    schema: annotationFormSchema,
    defaultValues: EMPTY_ANNOTATION,
    saveValues: values => annotateEvidence({ caseId, evidenceIds, ...values }).unwrap(),
    successMessage: `${itemCountLabel} updated`,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen state={state} title="Source and tags" submitLabel={`Add to ${itemCountLabel}`}>
      <AppText color="textSecondary">
        Each item keeps the source note and tags that it already has.
      </AppText>
      <FormProvider {...form}>
        <AnnotationFields caseId={caseId} />
      </FormProvider>
    </FormScreen>
  );
}

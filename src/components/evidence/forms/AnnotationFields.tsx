import { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../forms/FormTextField';
import { annotationFormSchema } from './evidenceFormSchemas';
import { TagsField } from './TagsField';

/** The source note and tags of the form in the enclosing FormProvider. */
export function AnnotationFields({ caseId }: { caseId: string }): ReactNode {
  const { control } = useFormContext<z.input<typeof annotationFormSchema>>();
  const { field, fieldState } = useController({ control, name: 'tags' });
  return (
    <>
      <FormTextField
        control={control}
        name="sourceNote"
        label="Source note"
        placeholder="Where it came from, or who sent it"
        multiline
        isOptional
      />
      <TagsField
        caseId={caseId}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}

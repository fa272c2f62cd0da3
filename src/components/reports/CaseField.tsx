import { ReactNode } from 'react';
import { useListCasesQuery } from '../../store/caseApi';
import { PickerField } from '../ui/PickerField';
import { useMenu } from '../ui/useMenu';
import { ReportFieldsProps } from './reportFormSchema';

export function CaseField({ values, onChange }: ReportFieldsProps): ReactNode {
  const { data: cases = [] } = useListCasesQuery();
  const showMenu = useMenu();

  function selectCase(caseId: string): void {
    if (caseId !== values.caseId) {
      onChange({ caseId, evidenceScope: 'all', chosenEvidenceIds: [] });
    }
  }

  return (
    <PickerField
      label="Case"
      icon="folder-outline"
      valueText={cases.find(record => record.id === values.caseId)?.title ?? null}
      placeholder="Choose a case"
      hasChevron
      onPress={() =>
        showMenu({
          title: 'Choose a case',
          items: cases.map(({ id, title }) => ({
            title,
            isSelected: id === values.caseId,
            onPress: () => selectCase(id),
          })),
        })
      }
    />
  );
}

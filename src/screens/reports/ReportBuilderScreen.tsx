import { ReactNode } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { CaseField } from '../../components/reports/CaseField';
import { CategoryChoices } from '../../components/reports/CategoryChoices';
import { DateRangeFields } from '../../components/reports/DateRangeFields';
import { ExhibitChoices } from '../../components/reports/ExhibitChoices';
import {
  buildReportFormValues,
  ReportFieldsProps,
  reportFormSchema,
  toReportRequest,
} from '../../components/reports/reportFormSchema';
import { SectionSwitches } from '../../components/reports/SectionSwitches';
import { QueryView } from '../../components/ui/QueryView';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useCountReportContentQuery } from '../../store/reportApi';
import { startReport } from '../../store/reportThunks';
import { ScreenProps } from '../../types/routes';

export function ReportBuilderScreen({
  route,
  navigation,
}: ScreenProps<'ReportBuilder'>): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { form, state } = useDraftForm({
    draftKey: { ownerId: route.params.caseId, formName: 'report' },
    schema: reportFormSchema,
    defaultValues: buildReportFormValues(route.params.caseId),
    saveValues: values => dispatch(startReport(toReportRequest(values, today))),
    onSaved: reportId => navigation.replace('ReportPreview', { reportId }),
  });
  const { errors } = form.formState;
  const values = form.watch();
  const request = toReportRequest(values, today);
  const countsQuery = useCountReportContentQuery(request);

  const fields: ReportFieldsProps = {
    values,
    onChange(changes) {
      form.setValues(changes, { shouldDirty: true });
      // Validates the whole form, because a new start date can make the end date invalid.
      form.trigger();
    },
  };

  return (
    <FormScreen state={state} title="New report" submitLabel="Generate" submitIcon="file-pdf-box">
      <CaseField {...fields} />
      <DateRangeFields {...fields} error={errors.rangeEnd?.message} />
      <QueryView query={countsQuery}>
        {counts => (
          <>
            <SectionSwitches {...fields} counts={counts} error={errors.sections?.message} />
            {values.sections.includes('evidence') && (
              <ExhibitChoices {...fields} request={request} counts={counts} />
            )}
            {values.sections.includes('timeline') && <CategoryChoices {...fields} />}
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}

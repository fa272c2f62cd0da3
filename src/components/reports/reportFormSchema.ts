import { subMonths } from 'date-fns';
import { z } from 'zod';
import { DEFAULT_REPORT_OPTIONS } from '../../constants/reports';
import { LocalDate } from '../../types/dates';
import { reportOptionsSchema, ReportRequest } from '../../types/report';
import { parseLocalDate, toLocalDate } from '../../utils/dates';

export const RANGE_PRESETS = ['all', 'lastThreeMonths', 'custom'] as const;

export const reportFormSchema = reportOptionsSchema
  .extend({
    caseId: z.string(),
    /** `rangeStart` and `rangeEnd` apply only to the `custom` preset. */
    rangePreset: z.enum(RANGE_PRESETS),
    sections: reportOptionsSchema.shape.sections.min(1, 'Turn on at least one section'),
  })
  .refine(
    ({ rangePreset, rangeStart, rangeEnd }) =>
      rangePreset !== 'custom' || !rangeStart || !rangeEnd || rangeStart <= rangeEnd,
    { path: ['rangeEnd'], message: 'This is before the start date' },
  );
export type ReportFormValues = z.infer<typeof reportFormSchema>;

export interface ReportFieldsProps {
  values: ReportFormValues;
  onChange(changes: Partial<ReportFormValues>): void;
}

export function buildReportFormValues(caseId: string): ReportFormValues {
  return { ...DEFAULT_REPORT_OPTIONS, caseId, rangePreset: 'all' };
}

export function toReportRequest(
  { caseId, rangePreset, rangeStart, rangeEnd, ...options }: ReportFormValues,
  today: LocalDate,
): ReportRequest {
  const ranges = {
    all: { rangeStart: null, rangeEnd: null },
    lastThreeMonths: {
      rangeStart: toLocalDate(subMonths(parseLocalDate(today), 3)),
      rangeEnd: today,
    },
    custom: { rangeStart, rangeEnd },
  };
  return { caseId, options: { ...options, ...ranges[rangePreset] } };
}

import { loadFontCss, renderDocument } from '../../reports/html/document';
import { Markup } from '../../reports/html/markup';
import { getPageLayout } from '../../reports/pageLayout';
import { loadPrintedPdf } from '../../reports/pdf/printedPages';
import { Part } from '../../reports/types';
import { getReport } from '../../repositories/reportRepository';
import { AppDependencies } from '../../types/dependencies';
import { JobOptions } from '../../types/jobs';
import { ReportProgress, ReportStage } from '../../types/report';
import { PageLayout } from '../../types/services/printer';
import { throwIfAborted } from '../../utils/async';
import { createDateFormatter, DateFormatter } from '../../utils/dateFormatter';

/** The percentages at which each stage starts and ends. */
const STAGE_PERCENTS: Record<ReportStage, [start: number, end: number]> = {
  exhibits: [0, 15],
  headers: [15, 25],
  layout: [25, 45],
  numbering: [45, 65],
  assembly: [65, 100],
};

/** What the steps of one generation share. */
export interface Generation extends AppDependencies {
  /** A cache directory for every intermediate file. */
  workingDirectory: string;
  layout: PageLayout;
  formatter: DateFormatter;
  signal?: AbortSignal;
  printBody(body: Markup, layout: PageLayout): Promise<Part>;
  /** Reports progress. Rejects when the job was aborted, or the report or its case was deleted. */
  startStep(stage: ReportStage, stepIndex: number, stepCount: number): Promise<void>;
}

export async function createGeneration(
  dependencies: AppDependencies,
  { reportId, workingDirectory }: { reportId: string; workingDirectory: string },
  { signal, onProgress }: JobOptions<ReportProgress>,
): Promise<Generation> {
  const { database, fileStore, htmlPrinter, locale } = dependencies;
  const fontCss = await loadFontCss(htmlPrinter);
  let printCount = 0;
  let reportedPercent = -1;

  return {
    ...dependencies,
    workingDirectory,
    layout: getPageLayout(locale.countryCode),
    formatter: createDateFormatter(locale),
    signal,

    async printBody(body, layout) {
      throwIfAborted(signal);
      printCount += 1;
      const path = `${workingDirectory}/print-${printCount}.pdf`;
      const printedPath = await htmlPrinter.printHtml(renderDocument(body, fontCss), layout);
      await fileStore.movePath(printedPath, path);
      const bytes = await fileStore.readBytes(path);
      const pageCount = (await loadPrintedPdf(bytes)).getPageCount();
      if (pageCount === 0) {
        throw new Error('printHtml returned a PDF without pages');
      }
      return { kind: 'printedHtml', path, pageCount, sizeBytes: bytes.length };
    },

    async startStep(stage, stepIndex, stepCount) {
      const [start, end] = STAGE_PERCENTS[stage];
      const percent = Math.floor(start + ((end - start) * stepIndex) / stepCount);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress?.({ stage, percent });
        await getReport(database, reportId);
      }
      throwIfAborted(signal);
    },
  };
}

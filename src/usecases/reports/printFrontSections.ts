import { FrontSection, renderFrontSections } from '../../reports/html/frontSections';
import { countPages, paginateReport } from '../../reports/pagination';
import { Exhibit, ExhibitFailures, Part, PrintedSection, ReportContent } from '../../reports/types';
import { ReportStage } from '../../types/report';
import { Generation } from './generation';

/** Two passes suffice unless a printer's layout depends on the page numbers themselves. */
const MAX_PASS_COUNT = 5;

/** `printedParts` is keyed by HTML, so that a body without page references is printed once. */
async function printSections(
  { layout, printBody, startStep }: Generation,
  stage: ReportStage,
  sections: FrontSection[],
  printedParts: Map<string, Part>,
): Promise<PrintedSection[]> {
  const allBodies = sections.flatMap(section => section.bodies);
  const printedSections: PrintedSection[] = [];
  for (const { name, bodies } of sections) {
    const parts: Part[] = [];
    for (const body of bodies) {
      await startStep(stage, allBodies.indexOf(body), allBodies.length);
      const part = printedParts.get(body.html) ?? (await printBody(body, layout));
      printedParts.set(body.html, part);
      parts.push(part);
    }
    printedSections.push({ name, parts });
  }
  return printedSections;
}

function haveEqualPageCounts(first: PrintedSection[], second: PrintedSection[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ parts }, index) => countPages(parts) === countPages(second[index].parts))
  );
}

/**
 * The page references depend on the length of the sections that hold them. Each pass prints with
 * the previous pass's page counts, and is accepted only when it reproduces them.
 */
export async function printFrontSections(
  generation: Generation,
  content: ReportContent,
  exhibits: Exhibit[],
  failures: ExhibitFailures,
): Promise<PrintedSection[]> {
  const printedParts = new Map<string, Part>();
  let previousSections: PrintedSection[] = [];

  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const pagination = paginateReport(previousSections, exhibits);
    const sections = await printSections(
      generation,
      passIndex === 0 ? 'layout' : 'numbering',
      renderFrontSections(content, failures, pagination, generation.formatter),
      printedParts,
    );
    if (haveEqualPageCounts(sections, previousSections)) {
      return sections;
    }
    previousSections = sections;
  }
  throw new Error(`page counts did not converge in ${MAX_PASS_COUNT} passes`);
}

import { renderExhibitHeader } from '../../reports/html/exhibitHeader';
import { markup } from '../../reports/html/markup';
import { Exhibit, LabeledExhibit } from '../../reports/types';
import { Generation } from './generation';

const MAX_HEADERS_PER_PRINT = 200;

async function printBatch(generation: Generation, exhibits: Exhibit[]): Promise<LabeledExhibit[]> {
  const { formatter, layout, printBody } = generation;
  const body = markup`${exhibits.map(exhibit => renderExhibitHeader(exhibit, formatter))}`;
  const { path, pageCount, sizeBytes } = await printBody(body, layout);

  // With any other page count, a header could land on the wrong exhibit.
  if (pageCount === exhibits.length || exhibits.length === 1) {
    return exhibits.map((exhibit, pageIndex) => ({
      ...exhibit,
      headerPage: { path, pageIndex, sizeBytes: sizeBytes / exhibits.length },
    }));
  }
  const middleIndex = Math.ceil(exhibits.length / 2);
  return [
    ...(await printBatch(generation, exhibits.slice(0, middleIndex))),
    ...(await printBatch(generation, exhibits.slice(middleIndex))),
  ];
}

/** A header holds user text in any script, so it is printed from HTML, one to a page. */
export async function printExhibitHeaders(
  generation: Generation,
  exhibits: Exhibit[],
): Promise<LabeledExhibit[]> {
  const labeledExhibits: LabeledExhibit[] = [];
  for (let offset = 0; offset < exhibits.length; offset += MAX_HEADERS_PER_PRINT) {
    await generation.startStep('headers', offset, exhibits.length);
    const batch = exhibits.slice(offset, offset + MAX_HEADERS_PER_PRINT);
    labeledExhibits.push(...(await printBatch(generation, batch)));
  }
  return labeledExhibits;
}

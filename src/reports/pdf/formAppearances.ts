import {
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFDropdown,
  PDFField,
  PDFFont,
  PDFHexString,
  PDFName,
  PDFOptionList,
  PDFString,
  PDFTextField,
} from '@cantoo/pdf-lib';
import { findAppearance } from './appearances';
import { getDictionary, getEntry, getName } from './dictionaries';

const FONT_SIZE_PATTERN = /([\d.]+)\s+Tf/;
/** pdf-lib clips a value this far inside the top and bottom edges together. */
const FIELD_PADDING = 2;

function getValueText({ acroField }: PDFField): string {
  const value = acroField.V();
  return value instanceof PDFString || value instanceof PDFHexString ? value.decodeText() : '';
}

function showsText(field: PDFField): boolean {
  return (
    field instanceof PDFTextField || field instanceof PDFDropdown || field instanceof PDFOptionList
  );
}

/** An unchecked box need not have an appearance for its Off state. */
function lacksAppearance(widget: PDFDict): boolean {
  return (
    !getDictionary(widget, 'AP') || (!findAppearance(widget) && getName(widget, 'AS') !== 'Off')
  );
}

/** Leaves the drawing of the value to the viewer, which has fonts for other scripts. */
function convertToFreeText(field: PDFField): void {
  for (const { dict } of field.acroField.getWidgets()) {
    dict.set(PDFName.of('Subtype'), PDFName.of('FreeText'));
    dict.set(PDFName.of('Contents'), PDFHexString.fromText(getValueText(field)));
    dict.set(PDFName.of('DA'), PDFString.of('/Helv 8 Tf 0 g'));
    dict.delete(PDFName.of('AP'));
  }
}

function shrinkFontToFit({ acroField }: PDFField): void {
  const fontSize = Number(FONT_SIZE_PATTERN.exec(acroField.getDefaultAppearance() ?? '')?.[1]);
  const heights = acroField.getWidgets().map(widget => widget.getRectangle().height);
  const maxFontSize = Math.min(...heights) - FIELD_PADDING;
  if (fontSize > maxFontSize) {
    acroField.setFontSize(maxFontSize);
  }
}

/** Returns false when `font` lacks a character of the value, or pdf-lib cannot draw the field. */
function drawAppearance(field: PDFField, font: PDFFont): boolean {
  const codePoints = font.getCharacterSet();
  const characters = Array.from(getValueText(field).replace(/\s/g, ''));
  if (!characters.every(character => codePoints.includes(character.charCodeAt(0)))) {
    return false;
  }
  try {
    shrinkFontToFit(field);
    field.defaultUpdateAppearances(font);
    return true;
  } catch {
    return false;
  }
}

/** Draws the filled-in values that the file leaves to the viewer, since the report has no form. */
export async function generateFormAppearances(document: PDFDocument): Promise<void> {
  const acroForm = getDictionary(document.catalog, 'AcroForm');
  if (!acroForm) {
    return;
  }
  const areAppearancesStale = getEntry(acroForm, 'NeedAppearances') === PDFBool.True;
  const form = document.getForm();
  for (const field of form.getFields()) {
    const needsAppearance =
      (areAppearancesStale && showsText(field)) ||
      field.acroField.getWidgets().some(({ dict }) => lacksAppearance(dict));
    if (needsAppearance && !drawAppearance(field, form.getDefaultFont()) && getValueText(field)) {
      convertToFreeText(field);
    }
  }
  // Writes the default font into the document, where the copier looks for it.
  await document.flush();
}

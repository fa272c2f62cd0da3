import { degrees, PDFBool, PDFDocument, PDFName, PDFPage, PDFString } from '@cantoo/pdf-lib';
import { createImage } from '../../../test/fixtures/evidenceFiles';
import { readPdf } from '../../../test/fixtures/readPdf';
import { appendImportedPdf } from './appendImportedPdf';
import { saveDocument } from './saveDocument';

// Half the size of the source page, so that a source point (x, y) lands on (50 + x/2, 60 + y/2).
const EXHIBIT_BOX = { x: 50, y: 60, width: 300, height: 400 };

let source: PDFDocument;
let page: PDFPage;
beforeEach(async () => {
  source = await PDFDocument.create();
  page = source.addPage([600, 800]);
  page.drawText('Balance', { x: 100, y: 700 });
});

async function appendSource() {
  const bytes = await source.save({ updateFieldAppearances: false, useObjectStreams: false });
  const document = await PDFDocument.create();
  const addPage = () => document.addPage();
  await appendImportedPdf({ document, exhibitBox: EXHIBIT_BOX, addPage }, bytes);
  return Buffer.from(await saveDocument(document));
}

function addAnnotation(entries: object) {
  const { context } = source;
  const annotation = context.obj({ Type: 'Annot', Rect: [100, 100, 300, 200], ...entries });
  page.node.addAnnot(context.register(annotation));
}

/** pdf-lib encrypts only streams when it saves. */
function addEncryptedString(text: string) {
  const { context } = source;
  const ref = context.nextRef();
  const bytes = context.security?.getEncryptFn(ref.objectNumber, 0)(Buffer.from(text)) ?? [];
  const octalEscapes = Array.from(bytes, byte => `\\${byte.toString(8).padStart(3, '0')}`);
  context.assign(ref, PDFString.of(octalEscapes.join('')));
  return ref;
}

/** Leaves the appearance empty and asks the viewer to draw the value, as LibreOffice does. */
function addStaleField(value: string) {
  const form = source.getForm();
  const field = form.createTextField('name');
  field.addToPage(page);
  field.setText(value);
  form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
}

test('scales a page into the box and keeps its text searchable', async () => {
  const { pages } = readPdf(await appendSource());

  expect(pages[0].runs).toMatchObject([{ text: 'Balance', x: 100, y: 410, degrees: 0 }]);
});

test('keeps a blank page in its position', async () => {
  source.addPage();
  source.addPage().drawText('Total');

  const { pages } = readPdf(await appendSource());

  expect(pages.map(({ text }) => text)).toEqual(['Balance', '', 'Total']);
});

test.each([
  [90, { degrees: -90, x: 312.5, y: 422.5 }],
  [180, { degrees: 180, x: 300, y: 110 }],
  [-90, { degrees: 90, x: 87.5, y: 272.5 }],
])('applies a rotation of %i degrees', async (angle, expectedRun) => {
  page.setRotation(degrees(angle));

  expect(readPdf(await appendSource()).pages[0].runs).toMatchObject([expectedRun]);
});

test('fills the box with the crop box', async () => {
  page.setCropBox(90, 350, 300, 400);

  expect(readPdf(await appendSource()).pages[0].runs).toMatchObject([{ x: 60, y: 410 }]);
});

test('opens a file that is encrypted with an empty user password', async () => {
  source.encrypt({ ownerPassword: 'owner' });

  expect(readPdf(await appendSource()).text).toBe('Balance');
});

// Fails without the pdf-lib patch in patches/.
test('keeps a parenthesis in a comment of an encrypted file as text', async () => {
  source.encrypt({ ownerPassword: 'owner' });
  addAnnotation({ Subtype: 'Text', Contents: addEncryptedString('1) Rent') });

  expect(readPdf(await appendSource()).pages[0].annotations).toMatchObject([
    { contents: '1) Rent' },
  ]);
});

test('draws a form value that has no appearance yet', async () => {
  addStaleField('Alice');

  expect(readPdf(await appendSource()).text).toBe('Balance Alice');
});

test('keeps a form value in another script as a text annotation', async () => {
  addStaleField('王芳');

  expect(readPdf(await appendSource()).pages[0].annotations).toMatchObject([
    { subtype: 'FreeText', contents: '王芳' },
  ]);
});

test('scales a highlight with its page and keeps its comment', async () => {
  const QuadPoints = [100, 720, 200, 720, 100, 700, 200, 700];
  addAnnotation({ Subtype: 'Highlight', QuadPoints, Contents: PDFString.of('Disputed') });

  expect(readPdf(await appendSource()).pages[0].annotations).toMatchObject([
    { subtype: 'Highlight', contents: 'Disputed', rect: [100, 410, 150, 420] },
  ]);
});

test('leaves out a hidden annotation', async () => {
  addAnnotation({ Subtype: 'Text', F: 2, Contents: PDFString.of('Hidden') });

  expect(readPdf(await appendSource()).pages[0].annotations).toEqual([]);
});

test('keeps a hidden layer hidden', async () => {
  const { catalog, context } = source;
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Draft') }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));

  expect(readPdf(await appendSource()).hiddenLayerNames).toEqual(['Draft']);
});

test('carries over no script, action, attachment or metadata', async () => {
  const { context } = source;
  const script = context.register(context.obj({ S: 'JavaScript', JS: PDFString.of('PAYLOAD') }));
  const stream = context.register(context.stream('PAYLOAD'));
  source.catalog.set(PDFName.of('OpenAction'), script);
  page.node.set(PDFName.of('AA'), context.obj({ O: script }));
  page.node.newXObject(
    'Form',
    context.register(context.formXObject([], { Metadata: stream, AF: [stream], Custom: script })),
  );
  addAnnotation({ Subtype: 'Link', A: { S: 'URI', URI: PDFString.of('PAYLOAD') } });
  addAnnotation({ Subtype: 'FileAttachment', FS: { EF: { F: stream } } });
  addAnnotation({ Subtype: 'Text', A: script, AA: { E: script } });

  expect((await appendSource()).toString('latin1')).not.toContain('PAYLOAD');
});

test('copies no page that an annotation refers to', async () => {
  addAnnotation({ Subtype: 'Text', P: page.ref, Dest: [page.ref, 'Fit'], BS: { Owner: page.ref } });

  expect((await appendSource()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('removes the EXIF data of a photo inside the file', async () => {
  page.drawImage(await source.embedJpg(await createImage({ capturedAt: '2026:12:04 17:40:00' })));

  const output = (await appendSource()).toString('latin1');

  expect(output).toContain('/DCTDecode');
  expect(output).not.toContain('2026:12:04');
});

test('rejects a page whose content cannot be decoded', async () => {
  const { context } = source;
  const content = context.register(context.stream('not deflate data', { Filter: 'FlateDecode' }));
  page.node.set(PDFName.Contents, content);

  await expect(appendSource()).rejects.toMatchObject({ reason: 'damaged' });
});

test('rejects a file that has lost a page', async () => {
  source.context.delete(source.addPage().ref);

  await expect(appendSource()).rejects.toMatchObject({ reason: 'damaged' });
});

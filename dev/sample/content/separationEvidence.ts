import { createAudio } from '../files/audio';
import { createChatExport } from '../files/chatExport';
import { createMessageScreenshot } from '../files/messageScreenshot';
import { createPdfDocument } from '../files/pdfDocument';
import { createPhoto } from '../files/photo';
import { createVideo } from '../files/video';
import { DATES, getSampleDate } from '../sampleDates';
import { SampleEvidence } from '../sampleTypes';
import { DENTIST_TEXTS, PICKUP_TEXTS, SCHEDULE_TEXTS, TRANSFER_TEXTS } from './conversations';
import {
  DENTAL_RECEIPT,
  HEARING_NOTICE,
  MORTGAGE_STATEMENT,
  ROOF_INVOICE,
  SAVINGS_STATEMENT,
} from './documents';

export const SEPARATION_EVIDENCE: SampleEvidence[] = [
  {
    title: 'Texts agreeing on the schedule',
    originalDate: SCHEDULE_TEXTS.date,
    sourceNote: 'Scrolling screenshot from my phone',
    tags: ['schedule', 'texts'],
    source: { fileName: 'IMG_1408.png', createFile: () => createMessageScreenshot(SCHEDULE_TEXTS) },
  },
  {
    title: 'Mortgage statement',
    originalDate: MORTGAGE_STATEMENT.date,
    sourceNote: 'Downloaded from online banking',
    tags: ['house', 'bank'],
    source: { fileName: 'mortgage.pdf', createFile: () => createPdfDocument(MORTGAGE_STATEMENT) },
  },
  {
    title: 'Leak in the back bedroom',
    originalDate: DATES.roofLeak,
    sourceNote: 'I took this the morning after the storm',
    tags: ['house', 'repairs'],
    source: { fileName: 'IMG_1622.jpg', createFile: () => createPhoto('ceiling') },
  },
  {
    title: 'Roof repair invoice',
    originalDate: ROOF_INVOICE.date,
    sourceNote: 'Emailed by the roofer',
    tags: ['house', 'repairs', 'receipts'],
    source: { fileName: 'invoice-2087.pdf', createFile: () => createPdfDocument(ROOF_INVOICE) },
  },
  {
    title: 'Texts about the transfer',
    originalDate: TRANSFER_TEXTS.date,
    sourceNote: 'Screenshot from my phone',
    tags: ['bank', 'texts'],
    source: { fileName: 'IMG_1730.png', createFile: () => createMessageScreenshot(TRANSFER_TEXTS) },
  },
  {
    title: 'Savings statement',
    originalDate: SAVINGS_STATEMENT.date,
    sourceNote: 'Downloaded from online banking. The transfer is on the second page.',
    tags: ['bank'],
    source: { fileName: 'savings.pdf', createFile: () => createPdfDocument(SAVINGS_STATEMENT) },
  },
  {
    title: 'Texts about pickup',
    originalDate: PICKUP_TEXTS.date,
    sourceNote: 'Screenshot from my phone',
    tags: ['schedule', 'texts'],
    source: { fileName: 'IMG_1811.png', createFile: () => createMessageScreenshot(PICKUP_TEXTS) },
  },
  {
    title: 'Dentist receipt',
    originalDate: DENTAL_RECEIPT.date,
    sourceNote: 'From the patient portal',
    tags: ['receipts'],
    source: { fileName: 'receipt.pdf', createFile: () => createPdfDocument(DENTAL_RECEIPT) },
  },
  {
    title: 'Texts about the dentist',
    originalDate: DENTIST_TEXTS.date,
    sourceNote: 'Screenshot from my phone',
    tags: ['receipts', 'texts'],
    source: { fileName: 'IMG_1874.png', createFile: () => createMessageScreenshot(DENTIST_TEXTS) },
  },
  {
    title: 'Garage contents',
    originalDate: DATES.garageVisit,
    sourceNote: 'I filmed this when I got home',
    tags: ['house'],
    source: { fileName: 'VID_1952.mp4', createFile: () => createVideo('garage') },
  },
  {
    title: 'Voicemail from the club',
    originalDate: DATES.secondMissedPickup,
    sourceNote: 'Saved from my voicemail',
    tags: ['schedule', 'school'],
    source: { fileName: 'voicemail.wav', createFile: () => createAudio(24) },
  },
  {
    title: 'Notice of hearing',
    originalDate: HEARING_NOTICE.date,
    sourceNote: 'Sent by the court',
    tags: ['court'],
    source: { fileName: 'notice.pdf', createFile: () => createPdfDocument(HEARING_NOTICE) },
  },
  {
    title: 'Front of the house',
    originalDate: DATES.valuation,
    sourceNote: 'I took this on the day of the valuation',
    tags: ['house', 'valuation'],
    source: { fileName: 'IMG_2041.jpg', createFile: () => createPhoto('house') },
  },
  {
    title: 'Email about the school break',
    originalDate: DATES.schoolBreakEmail,
    sourceNote: 'Copied from my email',
    tags: ['schedule'],
    source: {
      pastedText:
        'I can have them for the first four days of the break, but not the rest, because I am traveling for work.\n\nIf that is a problem, I could take an extra weekend the month after. Please tell me by Friday so that I can book the time off.',
    },
  },
  {
    title: 'WhatsApp chat',
    originalDate: getSampleDate(1, 'Mon'),
    sourceNote: 'Exported from my phone without media',
    tags: ['schedule', 'texts'],
    source: { fileName: 'WhatsApp Chat with Other parent.txt', createFile: createChatExport },
  },
];

import { createPdfDocument } from '../files/pdfDocument';
import { createPhoto } from '../files/photo';
import { DATES, getSampleDate } from '../sampleDates';
import { SampleCase } from '../sampleTypes';
import { VALUATION } from './documents';

const KITCHEN_DATE = getSampleDate(7, 'Sun');

export const HOUSE_SALE_CASE: SampleCase = {
  fields: {
    title: 'House sale',
    otherPartyLabel: 'Co-owner',
    jurisdictionNote: null,
    marriageDate: null,
    separationDate: null,
    lawyerQuestions: 'Do we both have to sign the listing agreement?',
    notes: 'In case we decide to sell 14 Larkspur Lane.',
  },
  events: [
    {
      title: 'Met a real estate agent',
      date: getSampleDate(12, 'Thu'),
      category: 'property',
      description: 'She suggests painting the kitchen before any photos are taken.',
    },
    {
      title: 'Painted the kitchen',
      date: KITCHEN_DATE,
      category: 'property',
      description: 'Paint and supplies cost $185.',
    },
    {
      title: 'Valuation letter received',
      date: DATES.valuation,
      category: 'property',
      isKey: true,
    },
    {
      title: 'Asked the lender for a payoff figure',
      date: getSampleDate(2, 'Tue'),
      category: 'finance',
    },
  ],
  evidence: [
    {
      title: 'Kitchen after painting',
      originalDate: KITCHEN_DATE,
      sourceNote: 'I took this for the agent',
      tags: ['repairs'],
      source: { fileName: 'IMG_1990.jpg', createFile: () => createPhoto('kitchen') },
    },
    {
      title: 'Valuation letter',
      originalDate: VALUATION.date,
      sourceNote: 'Emailed by the appraiser',
      tags: ['valuation'],
      source: { fileName: 'valuation.pdf', createFile: () => createPdfDocument(VALUATION) },
    },
  ],
  recordings: [],
  logEntries: [
    {
      date: KITCHEN_DATE,
      mood: 3,
      body: 'Painted around the height marks on the door frame. I could not cover them yet.',
    },
  ],
};

import { DATES, getSampleDate } from '../sampleDates';
import { SampleCase } from '../sampleTypes';
import { FAMILY_EVENTS } from './familyEvents';
import { FINANCIAL_AND_COURT_EVENTS } from './financialAndCourtEvents';
import { SEPARATION_EVIDENCE } from './separationEvidence';

export const SEPARATION_CASE: SampleCase = {
  fields: {
    title: 'Separation',
    otherPartyLabel: 'Other parent',
    jurisdictionNote: 'Alder County Family Court',
    marriageDate: getSampleDate(640, 'Sat'),
    separationDate: DATES.separation,
    lawyerQuestions: [
      'How is the $8,500 from the joint savings treated?',
      'Do the mortgage payments that I made alone count for anything?',
      'Can the schedule that we agreed on by text be made formal?',
      'What should I bring to the first hearing?',
    ].join('\n'),
    notes:
      'Two children: Maya, 9, and Theo, 6. Every person, place and file in this case is invented.',
  },
  events: [...FAMILY_EVENTS, ...FINANCIAL_AND_COURT_EVENTS],
  evidence: SEPARATION_EVIDENCE,
  recordings: [
    {
      title: 'Notes after calling the bank',
      date: DATES.bankCall,
      time: '12:20',
      durationSeconds: 48,
      notes: 'The transfer was made online at 9:14 AM.',
    },
    {
      title: 'Thoughts after mediation',
      date: DATES.mediation,
      time: '12:10',
      durationSeconds: 135,
      notes: 'What we agreed on and what is still open.',
    },
    {
      title: 'What the club staff told me',
      date: DATES.secondMissedPickup,
      time: '20:40',
      durationSeconds: 72,
      notes: null,
    },
  ],
  logEntries: [
    {
      date: DATES.separation,
      mood: 1,
      body: 'The van left at about four. Theo waved from the porch and then asked what was for dinner. The house is very quiet tonight.',
    },
    {
      date: getSampleDate(39, 'Sun'),
      mood: 3,
      body: 'My first weekend without them. I cleaned everything twice. They came back cheerful and full of news about the bunk beds, which helped.',
    },
    {
      date: DATES.bankCall,
      mood: 2,
      body: 'Checked the savings at lunch and thought I had misread it. The bank says that either of us can move money without the other.\n\nI kept my texts short and polite.',
    },
    {
      date: DATES.firstMissedPickup,
      mood: 2,
      body: 'They were the last two at the club, sitting with their backpacks on. I said that the grown-ups had mixed up the days.',
    },
    {
      date: DATES.mediation,
      mood: 3,
      body: 'Two hours, and calmer than I expected. We both want the children to stay at their school. Money was harder.',
    },
    {
      date: getSampleDate(6, 'Sun'),
      mood: 5,
      body: 'Pancakes, the library, then a long walk by the creek. Nobody mentioned any of it all day.',
    },
    {
      date: DATES.secondMissedPickup,
      mood: 1,
      body: 'It happened again. I was in a meeting and missed the first call. Maya asked if she had told us the wrong day. I said that it is never her job to remember.',
    },
    {
      date: getSampleDate(2, 'Mon'),
      mood: null,
      body: 'Still to find: the pension statements, the car loan agreement and the letter about my parents’ gift.',
    },
    {
      date: getSampleDate(1, 'Thu'),
      mood: 4,
      body: 'Maya liked the counselor and wants to go back. I slept through the night for the first time in weeks.',
    },
  ],
};

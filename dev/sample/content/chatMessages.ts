import { LocalDate, LocalTime } from '../../../src/types/dates';
import { DATES, getSampleDate } from '../sampleDates';

type SampleMessage = [date: LocalDate, time: LocalTime, sender: string, text: string];

export const OWN_SENDER = 'Me';
const OTHER_SENDER = 'Other parent';

export const CHAT_MESSAGES: SampleMessage[] = [
  [getSampleDate(15, 'Wed'), '16:20', OTHER_SENDER, 'Outside in five minutes.'],
  [
    getSampleDate(15, 'Wed'),
    '16:21',
    OWN_SENDER,
    'They are ready. Maya has spelling words to practice.',
  ],
  [getSampleDate(15, 'Wed'), '19:48', OTHER_SENDER, 'She got them all 🎉'],
  [getSampleDate(15, 'Sun'), '18:52', OWN_SENDER, 'It is almost 7. Is everything all right?'],
  [getSampleDate(15, 'Sun'), '19:40', OTHER_SENDER, 'Lost track of time. Leaving soon.'],
  [
    getSampleDate(15, 'Sun'),
    '20:47',
    OWN_SENDER,
    'They are inside now. Please call if you will be late.',
  ],
  [getSampleDate(12, 'Mon'), '08:15', OWN_SENDER, 'A reminder about the $160 for the dentist.'],
  [getSampleDate(12, 'Mon'), '13:02', OTHER_SENDER, 'Money is tight this month. Next paycheck.'],
  [
    getSampleDate(11, 'Tue'),
    '09:30',
    OWN_SENDER,
    'The teacher can see us on Thursday at 3:45.\nRoom 12, by the library.',
  ],
  [getSampleDate(11, 'Tue'), '10:04', OTHER_SENDER, 'I will be there.'],
  [
    DATES.garageVisit,
    '14:10',
    OWN_SENDER,
    'Were you at the house this morning? The garage was open.',
  ],
  [DATES.garageVisit, '15:26', OTHER_SENDER, 'I picked up the tools and my bike.'],
  [DATES.garageVisit, '15:31', OWN_SENDER, 'Please let me know first next time.'],
  [getSampleDate(7, 'Sat'), '11:12', OTHER_SENDER, 'Theo scored! He wants you to know ⚽'],
  [getSampleDate(7, 'Sat'), '11:14', OWN_SENDER, 'Tell him I am proud of him.'],
  [getSampleDate(5, 'Thu'), '19:02', OWN_SENDER, 'Tomorrow is your Friday. The club closes at 5.'],
  [getSampleDate(5, 'Thu'), '21:47', OTHER_SENDER, 'It is in my calendar.'],
  [DATES.secondMissedPickup, '17:12', OWN_SENDER, 'The club has just called me. Where are you?'],
  [DATES.secondMissedPickup, '17:31', OTHER_SENDER, 'Stuck at work. I will not get there today.'],
  [
    DATES.secondMissedPickup,
    '17:44',
    OWN_SENDER,
    'They are with me. I need more warning than this.',
  ],
  [DATES.secondMissedPickup, '20:15', OTHER_SENDER, 'Understood.'],
  [
    getSampleDate(3, 'Thu'),
    '12:05',
    OWN_SENDER,
    'The appraiser comes on Saturday at 10. You are welcome to be there.',
  ],
  [getSampleDate(3, 'Thu'), '12:40', OTHER_SENDER, 'No need. Send me the figure.'],
  [DATES.valuation, '13:18', OWN_SENDER, '$412,000. I will email the letter.'],
  [DATES.valuation, '13:55', OTHER_SENDER, '👍'],
];

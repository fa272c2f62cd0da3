import { DATES, getSampleDate } from '../sampleDates';
import { SampleEvent } from '../sampleTypes';

export const FAMILY_EVENTS: SampleEvent[] = [
  {
    title: 'Started couples counseling',
    date: getSampleDate(76, 'Tue'),
    category: 'other',
    description: 'We went to six sessions. I do not remember the date of the first.',
    datePrecision: 'month',
  },
  {
    title: 'I moved to a four-day week',
    date: getSampleDate(70, 'Mon'),
    category: 'children',
    description: 'We agreed that I would cut my hours to cover school runs.',
    datePrecision: 'month',
  },
  {
    title: 'First talk about separating',
    date: getSampleDate(58, 'Sat'),
    category: 'communication',
    description: 'At home, after the children were asleep. We decided to wait three months.',
    time: '21:30',
  },
  {
    title: 'Began using separate bedrooms',
    date: getSampleDate(53, 'Mon'),
    category: 'other',
    datePrecision: 'month',
  },
  {
    title: 'Told the children together',
    date: getSampleDate(45, 'Sat'),
    category: 'children',
    description: 'Maya asked whether she would change schools. We both said no.',
    time: '10:00',
  },
  {
    title: 'Other parent moved out',
    date: DATES.separation,
    category: 'other',
    description:
      'Moved to an apartment about 20 minutes away. The children stayed in the house with me.',
    isKey: true,
  },
  {
    title: 'Agreed on a parenting schedule',
    date: DATES.scheduleAgreed,
    category: 'children',
    description:
      'By text: Wednesday dinners and every other weekend. School breaks and costs are split in half.',
    time: '20:14',
    isKey: true,
  },
  {
    title: 'First weekend at the apartment',
    date: getSampleDate(39, 'Fri'),
    category: 'children',
    description: 'Pickup and return were both on time.',
  },
  {
    title: 'Gave the school both addresses',
    date: getSampleDate(36, 'Tue'),
    category: 'communication',
  },
  {
    title: 'Wednesday dinner canceled',
    date: getSampleDate(32, 'Wed'),
    category: 'children',
    description: 'Other parent called at 3 PM to say that a meeting would run late.',
  },
  {
    title: 'Theo’s birthday party',
    date: getSampleDate(26, 'Sat'),
    category: 'children',
    description: 'We were both there and it went well.',
  },
  {
    title: 'Missed school pickup',
    date: DATES.firstMissedPickup,
    category: 'incident',
    description:
      'The club called at 5:05 PM. I left work and arrived at 5:35 PM. The late fee was $35.',
    time: '17:05',
  },
  {
    title: 'Children returned two hours late',
    date: getSampleDate(15, 'Sun'),
    category: 'incident',
    description: 'They were due at 6:30 PM. Homework was not done.',
    time: '20:45',
    citesChat: true,
  },
  {
    title: 'Meeting with Maya’s teacher',
    date: DATES.teacherMeeting,
    category: 'children',
    description:
      'We both attended. Reading is on track. The teacher says that Maya is tired on some Mondays.',
    time: '15:45',
  },
  {
    title: 'Call about swapping weekends',
    date: getSampleDate(8, 'Tue'),
    category: 'communication',
    description: 'About ten minutes. We left the schedule as it is.',
    time: '19:20',
  },
  {
    title: 'Second missed school pickup',
    date: DATES.secondMissedPickup,
    category: 'incident',
    description: 'I had sent a reminder the evening before. The children waited 40 minutes.',
    time: '17:10',
    isKey: true,
    citesChat: true,
  },
  {
    title: 'Email about the school break',
    date: DATES.schoolBreakEmail,
    category: 'communication',
    description: 'Other parent offers four of the nine days. I have not answered yet.',
  },
  {
    title: 'Maya saw the school counselor',
    date: getSampleDate(1, 'Thu'),
    category: 'children',
    description: 'We both signed the consent form.',
  },
];

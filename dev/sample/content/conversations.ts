import { Conversation } from '../files/messageScreenshot';
import { DATES } from '../sampleDates';

export const SCHEDULE_TEXTS: Conversation = {
  date: DATES.scheduleAgreed,
  time: '20:14',
  messages: [
    ['sent', 'Can we settle the schedule tonight? The children keep asking where they will be.'],
    ['received', 'Yes. What do you have in mind?'],
    ['sent', 'School nights here, so that they can keep taking the bus.'],
    ['received', 'I want more than weekends.'],
    ['sent', 'I understand. How about dinner every Wednesday as well?'],
    ['received', 'Wednesday works. And every other weekend, Friday to Sunday.'],
    ['sent', 'Would you pick them up from school on your Fridays?'],
    ['received', 'What time?'],
    ['sent', 'After-school club closes at 5.'],
    ['received', 'I can do that.'],
    ['sent', 'And back here by 6 on Sunday, so there is time for homework.'],
    ['received', 'Make it 6:30.'],
    ['sent', 'Fine, 6:30.'],
    ['received', 'What about school breaks?'],
    ['sent', 'Half each? We can agree on the dates a month ahead.'],
    ['received', 'Ok. I will need to check with work each time.'],
    ['sent', 'Last thing: doctor, dentist and school costs.'],
    ['received', 'Half each. Send me the receipts.'],
    [
      'sent',
      'So: Wednesday dinners, every other weekend from Friday pickup to Sunday 6:30, breaks and costs split in half.',
    ],
    ['received', 'Agreed.'],
    ['sent', 'Thank you. I will put it on the fridge for them.'],
  ],
};

export const TRANSFER_TEXTS: Conversation = {
  date: DATES.bankCall,
  time: '12:41',
  messages: [
    ['sent', 'I see that $8,500 left the joint savings on Thursday. Was that you?'],
    ['received', 'Yes. I needed it for the apartment and the car.'],
    ['sent', 'We said we would talk before using that account.'],
    ['received', 'Half of it is mine anyway.'],
    ['sent', 'Please send me a list of what it paid for.'],
    ['received', 'I will when I get a minute.'],
  ],
};

export const PICKUP_TEXTS: Conversation = {
  date: DATES.firstMissedPickup,
  time: '17:09',
  messages: [
    ['sent', 'The club says nobody has come for the children. Are you close?'],
    ['received', 'I thought it was next week.'],
    ['sent', 'It is this week. They close at 5.'],
    ['received', 'I am an hour away. Can you go?'],
    ['sent', 'Leaving work now.'],
    ['received', 'Sorry. I will get them from you tomorrow morning.'],
  ],
};

export const DENTIST_TEXTS: Conversation = {
  date: DATES.dentist,
  time: '16:52',
  messages: [
    ['sent', 'Both checkups are done. Theo needed one small filling and was very brave.'],
    ['received', 'Poor kid. How much was it?'],
    ['sent', '$320 after insurance, so $160 each. I emailed you the receipt.'],
    ['received', 'Got it. I will send my half on Friday.'],
    ['sent', 'Thanks.'],
  ],
};

import { addDays, format } from 'date-fns';
import { parseLocalDate, toLocalDate } from '../../../src/utils/dates';
import { DocumentContent } from '../files/pdfDocument';
import { DATES } from '../sampleDates';

const AMOUNT_COLUMNS = [
  { heading: 'Item', x: 62 },
  { heading: 'Amount', x: 550, isNumeric: true },
];
const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const transferDate = parseLocalDate(DATES.savingsTransfer);

function buildStatementRows(): string[][] {
  const weeklyDeposits = Array.from({ length: 13 }, (_, weekIndex) => [
    { dayOffset: weekIndex * 7 - 80, description: 'Automatic transfer from checking', amount: 75 },
    {
      dayOffset: weekIndex * 7 - 76,
      description: 'Card round-ups',
      amount: 6 + ((weekIndex * 377) % 900) / 100,
    },
  ]).flat();
  const withdrawals = [
    { dayOffset: -50, description: 'Transfer to checking', amount: -600 },
    { dayOffset: 0, description: 'Online transfer to account ending 7731', amount: -8500 },
  ];
  let balance = 21_340.18;
  return [...weeklyDeposits, ...withdrawals]
    .sort((first, second) => first.dayOffset - second.dayOffset)
    .map(({ dayOffset, description, amount }) => {
      balance += amount;
      return [
        format(addDays(transferDate, dayOffset), 'MMM d'),
        description,
        dollarFormat.format(amount),
        dollarFormat.format(balance),
      ];
    });
}

export const SAVINGS_STATEMENT: DocumentContent = {
  issuer: 'Alder Creek Credit Union',
  title: 'Joint savings statement',
  date: toLocalDate(addDays(transferDate, 11)),
  introduction:
    'Account ending 4402. This statement covers the last 13 weeks. Please tell us within 60 days if you do not recognize a transaction.',
  columns: [
    { heading: 'Date', x: 62 },
    { heading: 'Description', x: 124 },
    { heading: 'Amount', x: 460, isNumeric: true },
    { heading: 'Balance', x: 550, isNumeric: true },
  ],
  rows: buildStatementRows(),
};

export const MORTGAGE_STATEMENT: DocumentContent = {
  issuer: 'Alder Creek Credit Union',
  title: 'Mortgage statement',
  date: DATES.mortgageStatement,
  introduction:
    'Loan ending 0918, secured on 14 Larkspur Lane. Two borrowers. We received this payment from the account ending 2265.',
  columns: AMOUNT_COLUMNS,
  rows: [
    ['Principal', '$612.40'],
    ['Interest', '$801.10'],
    ['Taxes and insurance', '$426.50'],
    ['Monthly payment', '$1,840.00'],
    ['Remaining principal', '$246,480.22'],
  ],
};

export const ROOF_INVOICE: DocumentContent = {
  issuer: 'Hillside Roof Repair',
  title: 'Invoice 2087',
  date: DATES.roofRepair,
  introduction:
    'Work at 14 Larkspur Lane to stop a leak above the back bedroom. Paid in full by the card ending 2265.',
  columns: AMOUNT_COLUMNS,
  rows: [
    ['Replace chimney flashing', '$540.00'],
    ['Replace 22 shingles and underlayment', '$410.00'],
    ['Labor, 4 hours', '$310.00'],
    ['Total paid', '$1,260.00'],
  ],
};

export const DENTAL_RECEIPT: DocumentContent = {
  issuer: 'Maple Row Family Dental',
  title: 'Receipt',
  date: DATES.dentist,
  introduction: 'Thank you for your payment. The next checkups are due in six months.',
  columns: AMOUNT_COLUMNS,
  rows: [
    ['Checkup and cleaning, two children', '$290.00'],
    ['Filling, one surface', '$210.00'],
    ['Paid by insurance', '-$180.00'],
    ['Paid by the card ending 2265', '$320.00'],
  ],
};

export const HEARING_NOTICE: DocumentContent = {
  issuer: 'Alder County Family Court',
  title: 'Notice of hearing',
  date: DATES.hearingNotice,
  introduction:
    'A first hearing has been scheduled in this matter. Each party is asked to file a financial statement at least 14 days before it.',
  columns: [
    { heading: 'Hearing', x: 62 },
    { heading: 'Details', x: 200 },
  ],
  rows: [
    ['Date', format(parseLocalDate(DATES.hearing), 'EEEE, MMMM d, yyyy')],
    ['Time', '9:30 AM'],
    ['Room', 'Courtroom 4B'],
    ['Subject', 'Temporary parenting schedule and expenses'],
  ],
};

export const VALUATION: DocumentContent = {
  issuer: 'Northgate Appraisals',
  title: 'Valuation of 14 Larkspur Lane',
  date: DATES.valuation,
  introduction:
    'Detached house with three bedrooms, two bathrooms and a garage, 1,680 square feet. The roof was repaired recently. The estimate rests on three nearby sales.',
  columns: AMOUNT_COLUMNS,
  rows: [
    ['Sale of 9 Larkspur Lane', '$405,000'],
    ['Sale of 31 Quince Court', '$421,500'],
    ['Sale of 118 Orchard Way', '$409,000'],
    ['Estimated market value', '$412,000'],
  ],
};

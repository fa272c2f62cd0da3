import { Statement } from './StatementList';

export const DISCLAIMER_STATEMENTS: Statement[] = [
  {
    icon: 'scale-balance',
    title: 'An organizing tool only',
    text: 'It is not a law firm, lawyer, mediator or court service, and it gives no legal advice.',
  },
  {
    icon: 'file-question-outline',
    title: 'No guarantees',
    text: 'It promises no legal outcome, or that what you save can be used as evidence.',
  },
  {
    icon: 'map-marker-outline',
    title: 'Check the law where you live',
    text: 'Do that before you record, save, export or share anything.',
  },
];

export const OFFLINE_STATEMENT: Statement = {
  icon: 'cellphone-lock',
  title: 'It all stays on this phone',
  text: 'No account, cloud, ads or analytics. Nothing is collected or shared.',
};

export const PROTECTION_STATEMENTS: Statement[] = [
  OFFLINE_STATEMENT,
  {
    icon: 'database-lock-outline',
    title: 'Daybinder encrypts what you write',
    text: 'Cases, events, log entries and notes are encrypted with a key in the phone’s secure storage. Your PIN guards the app, but it is not that key.',
  },
  {
    icon: 'folder-lock-outline',
    title: 'Your phone encrypts the files',
    text: 'Evidence files, recordings and reports are in a folder that other apps cannot open. Only the phone’s own encryption covers them, so keep a passcode on it.',
  },
];

export const LIMIT_STATEMENTS: Statement[] = [
  {
    icon: 'image-multiple-outline',
    title: 'Originals stay where they were',
    text: 'Daybinder keeps a copy of what you add. The original is still in your gallery or files, and in any cloud they sync to.',
  },
  {
    icon: 'eye-outline',
    title: 'A monitored phone hides nothing',
    text: 'Monitoring software can see this app, your screen and your typing. If you suspect it, use a phone that the other party has never had.',
  },
  {
    icon: 'account-multiple-outline',
    title: 'A shared store account shows the app',
    text: 'Anyone on your App Store or Google Play account, or in its family group, may see that you installed Daybinder.',
  },
  {
    icon: 'export-variant',
    title: 'What you share leaves the lock behind',
    text: 'A report or file that you send can be read by anyone who gets it, and may stay in your sent messages.',
  },
  {
    icon: 'cellphone-remove',
    title: 'This is the only copy',
    text: 'Phone backups leave Daybinder out. If the app is removed, the phone is lost or you forget your PIN, only a backup file brings your cases back.',
  },
];

function buildPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(phrases.join('|'), 'i');
}

/** Words of the notices that open an export: that it is encrypted, or that a group was created. */
// prettier-ignore
const OPENING_PHRASES = [
  'end-to-end', 'Ende-zu-Ende', 'de extremo a extremo', 'de bout en bout', 'ponta a ponta',
  'ponto a ponto', 'uçtan uca', 'päästä päähän', 'сквозным шифрованием', 'наскрізним шифруванням',
  'מקצה לקצה', 'مشفرة تمامًا', '端到端', '端對端', 'エンドツーエンド', '종단간',
  'created (the |this )?group', 'creó el grupo', 'créé le groupe', 'criou o grupo',
  'creato il gruppo',
];

/** Phrases that no contact's name contains. */
// prettier-ignore
const NOTICE_PHRASES = [
  ...OPENING_PHRASES,
  'changed (the|this|their|your) ', 'security code', 'added you',
  'you were added', 'disappearing messages', 'message timer', 'pinned a message', 'invite link',
  'blocked this ', 'business account', 'tap to (learn|change|unblock|message)',
  'den Betreff', 'den Gruppennamen', 'die Gruppenbeschreibung', 'Sicherheitsnummer',
  'cambió (el|la) ', 'cambiaste (el|la) ', 'código de seguridad',
  '(modifié|changé|remplacé) (le|la) ', 'code de sécurité',
  '(mudou|alterou) (o|a) ', 'código de segurança',
  '(cambiato|modificato) (l|il )', 'codice di sicurezza',
];

/** Words that identify a notice only in text that WhatsApp itself wrote. */
const GENERATED_NOTICE_PHRASES = [
  ...NOTICE_PHRASES,
  '\\b(added|removed|left|joined|admin|is a contact)\\b',
  'ist ein Kontakt|es un contacto|est un contact|é um contato|è un contatto',
];

const OPENING_PATTERN = buildPhrasePattern(OPENING_PHRASES);
const NOTICE_PATTERN = buildPhrasePattern(NOTICE_PHRASES);
const GENERATED_NOTICE_PATTERN = buildPhrasePattern(GENERATED_NOTICE_PHRASES);
// An attachment, a location and a poll also begin with U+200E, but have a colon before user text.
const GENERATED_TEXT_PATTERN = /^\u200e[^<:\n]{1,300}/;

export function isOpeningNotice(text: string): boolean {
  return OPENING_PATTERN.test(text);
}

export function hasNoticePhrase(text: string): boolean {
  return NOTICE_PATTERN.test(text);
}

/** iOS writes a notice as a message from the chat's name, with U+200E before its text. */
export function isLabelledNotice(text: string): boolean {
  const generatedText = GENERATED_TEXT_PATTERN.exec(text);
  return generatedText !== null && GENERATED_NOTICE_PATTERN.test(generatedText[0]);
}

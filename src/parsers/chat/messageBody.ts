import { normalizeSpacing } from './characters';
import { memoizeParser } from './memoize';
import { hasNoticePhrase, isLabelledNotice } from './notices';

/** Everything between a message's header and the next one, split into its parts. */
export interface MessageBody {
  sender: string | null;
  /** The characters before `text`, for example `Sam: `. */
  label: string;
  text: string;
}

const MAX_SENDER_LENGTH = 100;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;
// Quotation marks that are opened before a colon, as in `Sam created group "Re: house"`.
function hasOpenQuotation(name: string): boolean {
  return (name.match(QUOTATION_MARK_PATTERN)?.length ?? 0) % 2 === 1;
}

function parseSender(rawName: string): string | null {
  const name = normalizeSpacing(rawName);
  return name === '' || hasOpenQuotation(name) || hasNoticePhrase(name) ? null : name;
}

/** Converts line breaks to LF and removes the blank lines at the end. */
function normalizeLines(rawBody: string): string {
  const lineBreakIndex = rawBody.indexOf('\n', rawBody.trimEnd().length);
  const body = lineBreakIndex === -1 ? rawBody : rawBody.slice(0, lineBreakIndex);
  return body.includes('\r') ? body.replaceAll('\r', '') : body;
}

/** A name in `knownSenders` is recognized even when no space follows its colon. */
export function createBodyParser(knownSenders: Set<string>): (rawBody: string) => MessageBody {
  const getSender = memoizeParser(parseSender);

  function findSenderEnd(body: string): number {
    let index = body.indexOf(':');
    while (index !== -1 && index <= MAX_SENDER_LENGTH && body.lastIndexOf('\n', index) === -1) {
      const nextCharacter = body[index + 1] ?? '\n';
      const endsWord = nextCharacter === ' ' || nextCharacter.trim() === '';
      if (endsWord || knownSenders.has(normalizeSpacing(body.slice(0, index)))) {
        return index;
      }
      index = body.indexOf(':', index + 1);
    }
    return -1;
  }

  return rawBody => {
    const body = normalizeLines(rawBody);
    const senderEnd = findSenderEnd(body);
    let sender = senderEnd === -1 ? null : getSender(body.slice(0, senderEnd));
    let textIndex = sender === null ? 0 : senderEnd + (body[senderEnd + 1] === ' ' ? 2 : 1);
    if (body[textIndex] === '\u200e') {
      sender = isLabelledNotice(body.slice(textIndex)) ? null : sender;
      textIndex += 1;
    }
    return { sender, label: body.slice(0, textIndex), text: body.slice(textIndex) };
  };
}

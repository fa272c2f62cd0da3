import { normalizeSpacing } from './characters';
import { memoizeParser } from './memoize';
import { hasNoticePhrase, isLabelledNotice } from './notices';

/** Everything between a message's header and the next one, split into its parts. */
export interface MessageBody {
  sender: string | null;
  /** The number of characters before `text`: 5 for `Sam: `. */
  labelLength: number;
  text: string;
}

const MAX_SENDER_LENGTH = 100;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;

function isSpace(character: string): boolean {
  return character === ' ' || character === '\u00a0';
}

/** True for the text before the colon of `Sam created group "Re: house"`. */
function hasOpenQuotation(name: string): boolean {
  return (name.match(QUOTATION_MARK_PATTERN)?.length ?? 0) % 2 === 1;
}

function parseSender(rawName: string): string | null {
  const name = normalizeSpacing(rawName);
  const isNotice = rawName.includes('\n') || hasOpenQuotation(name) || hasNoticePhrase(name);
  return name === '' || isNotice ? null : name;
}

/** Converts line breaks to LF and removes the white space at the end. */
function normalizeLines(rawBody: string): string {
  const body = rawBody.trimEnd();
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

/** A name in `knownSenders` is recognized even when no space follows its colon. */
export function createBodyParser(knownSenders: Set<string>): (rawBody: string) => MessageBody {
  const getSender = memoizeParser(parseSender);

  function findSenderEnd(body: string): number {
    const firstIndex = body.indexOf(':');
    // A name can contain a colon too, as in `Sam :)`.
    for (let index = firstIndex; index !== -1; index = body.indexOf(':', index + 1)) {
      if (index > MAX_SENDER_LENGTH) {
        break;
      }
      if (isSpace(body[index + 1]) || body[index + 1] === '\n' || index + 1 === body.length) {
        return index;
      }
    }
    return firstIndex > 0 && knownSenders.has(body.slice(0, firstIndex)) ? firstIndex : -1;
  }

  return rawBody => {
    const body = normalizeLines(rawBody);
    const senderEnd = findSenderEnd(body);
    let sender = senderEnd === -1 ? null : getSender(body.slice(0, senderEnd));
    let textIndex = sender === null ? 0 : senderEnd + (isSpace(body[senderEnd + 1]) ? 2 : 1);
    if (body[textIndex] === '\u200e') {
      sender = isLabelledNotice(body.slice(textIndex)) ? null : sender;
      textIndex += 1;
    }
    return { sender, labelLength: textIndex, text: body.slice(textIndex) };
  };
}

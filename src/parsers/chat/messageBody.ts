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

// The first colon before a space, because a name can contain one too: `Sam :)`.
const SENDER_PATTERN = /^[^\n]{1,100}?(?=:(?:\s|$))/;
const QUOTATION_MARK_PATTERN = /["“”„«»「」]/g;

/** True for the text before the colon of `Sam created group "Re: house"`. */
function hasOpenQuotation(name: string): boolean {
  return (name.match(QUOTATION_MARK_PATTERN)?.length ?? 0) % 2 === 1;
}

function parseSender(rawName: string): string | null {
  const name = normalizeSpacing(rawName);
  return name === '' || hasOpenQuotation(name) || hasNoticePhrase(name) ? null : name;
}

/** Converts line breaks to LF and removes the blank lines at the end. */
function normalizeLines(rawBody: string): string {
  let end = rawBody.trimEnd().length;
  while (end < rawBody.length && rawBody[end] !== '\n' && rawBody[end] !== '\r') {
    end += 1;
  }
  const body = rawBody.slice(0, end);
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

/** A name in `knownSenders` is recognized even when no space follows its colon. */
export function createBodyParser(knownSenders: Set<string>): (rawBody: string) => MessageBody {
  const getSender = memoizeParser(parseSender);

  function findSenderEnd(body: string): number {
    const match = SENDER_PATTERN.exec(body);
    if (match !== null) {
      return match[0].length;
    }
    const colonIndex = body.indexOf(':');
    return colonIndex > 0 && knownSenders.has(body.slice(0, colonIndex)) ? colonIndex : -1;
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

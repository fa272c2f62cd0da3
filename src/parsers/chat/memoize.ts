/** A chat repeats few dates, times and senders many times, so each is parsed once per file. */
export function memoizeParser<Result>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = parseText(text);
      results.set(text, result);
    }
    return result;
  };
}

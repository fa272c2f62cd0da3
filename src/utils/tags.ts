function cleanTag(tag: string): string {
  return tag.normalize().trim().replace(/\s+/g, ' ');
}

/** Two spellings with the same key are the same tag. */
export function toTagKey(tag: string): string {
  return cleanTag(tag).toLowerCase();
}

/** Drops blank and repeated tags, and gives each the spelling that it has in `knownTags`. */
export function normalizeTags(tags: string[], knownTags: string[]): string[] {
  const spellingsByKey = new Map<string, string>();
  for (const tag of [...knownTags, ...tags]) {
    spellingsByKey.set(toTagKey(tag), spellingsByKey.get(toTagKey(tag)) ?? cleanTag(tag));
  }
  return [...new Set(tags.flatMap(tag => spellingsByKey.get(toTagKey(tag)) || []))];
}

import { NumberedEvent } from '../../reports/types';

/** Lists each event under every one of its keys, in the order of `events`. */
export function groupEvents<Key>(
  events: NumberedEvent[],
  getKeys: (event: NumberedEvent) => Key[],
): Map<Key, NumberedEvent[]> {
  const groups = new Map<Key, NumberedEvent[]>();
  for (const event of events) {
    for (const key of getKeys(event)) {
      const group = groups.get(key) ?? [];
      group.push(event);
      groups.set(key, group);
    }
  }
  return groups;
}

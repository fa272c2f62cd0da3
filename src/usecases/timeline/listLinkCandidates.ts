import { listItemsAroundDate, NearbyItemQuery } from '../../repositories/caseItemRepository';
import { CASE_ITEM_TYPES, CaseItem, CaseItemType } from '../../types/caseItem';
import { AppDependencies } from '../../types/dependencies';

/** Lists the items nearest `query.date` first, and those without a date last. */
export async function listLinkCandidates(
  { database }: AppDependencies,
  query: NearbyItemQuery & { type: CaseItemType | 'all' },
): Promise<CaseItem[]> {
  const types = query.type === 'all' ? CASE_ITEM_TYPES : [query.type];
  const itemsByType = await Promise.all(
    types.map(type => listItemsAroundDate(database, type, query)),
  );
  return itemsByType
    .flat()
    .map(item => ({
      item,
      distance:
        item.date === null
          ? Number.MAX_SAFE_INTEGER
          : Math.abs(Date.parse(item.date) - Date.parse(query.date)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, query.limit)
    .map(({ item }) => item);
}

import { FlashList } from '@shopify/flash-list';
import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, spacing } from '../../theme/metrics';
import {
  EventHit,
  HitGroup,
  ItemHit,
  SEARCH_GROUP_NAMES,
  SearchGroupName,
  SearchResults,
} from '../../types/search';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { EventHitRow, ItemHitRow } from './SearchHitRows';

const GROUP_LABELS: Record<SearchGroupName, string> = {
  events: 'Events',
  evidence: 'Evidence',
  messages: 'Messages',
  recordings: 'Recordings',
  logEntries: 'Log',
};

interface ResultRow {
  groupName: SearchGroupName;
  group: HitGroup<EventHit | ItemHit>;
  hitIndex: number;
}

interface SearchResultListProps {
  results: SearchResults;
  onShowMore(groupName: SearchGroupName): void;
}

export function SearchResultList({ results, onShowMore }: SearchResultListProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const rows = SEARCH_GROUP_NAMES.flatMap(groupName =>
    results[groupName].hits.map((_, hitIndex): ResultRow => ({
      groupName,
      group: results[groupName],
      hitIndex,
    })),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => `${row.groupName}/${row.hitIndex}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      renderItem={({ item }) => <GroupSlice {...item} onShowMore={onShowMore} />}
    />
  );
}

/** One hit with its part of the group's card, so that a long group stays virtualized. */
function GroupSlice({
  groupName,
  group,
  hitIndex,
  onShowMore,
}: ResultRow & Pick<SearchResultListProps, 'onShowMore'>): ReactNode {
  const styles = useStyles();
  const hit = group.hits[hitIndex];
  const isFirst = hitIndex === 0;
  const isLast = hitIndex === group.hits.length - 1;

  return (
    <>
      {isFirst && (
        <AppText role="heading" variant="smallStrong" color="textSecondary" style={styles.heading}>
          {`${GROUP_LABELS[groupName]} · ${group.hits.length}${group.hasMore ? '+' : ''}`}
        </AppText>
      )}
      <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        {!isFirst && <Divider />}
        {'type' in hit ? <ItemHitRow hit={hit} /> : <EventHitRow hit={hit} />}
        {isLast && group.hasMore && (
          <>
            <Divider />
            <ListRow
              icon="chevron-down"
              tone="primary"
              title="Show more"
              onPress={() => onShowMore(groupName)}
            />
          </>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

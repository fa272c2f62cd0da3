import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenCaseItem } from '../../hooks/useOpenCaseItem';
import { EventHit, ItemHit, TextSegment } from '../../types/search';
import { getCaseItemDisplay } from '../links/caseItemDisplay';
import { CaseItemRow } from '../links/CaseItemRow';
import { CategoryTile } from '../timeline/CategoryTile';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';

function joinSegments(segments: TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}

function Excerpt({ prefix, segments }: { prefix: string; segments: TextSegment[] }): ReactNode {
  return (
    <>
      {segments.length > 0 ? `${prefix} · ` : prefix}
      <HighlightedText segments={segments} />
    </>
  );
}

export function EventHitRow({ hit }: { hit: EventHit }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  return (
    <ListRow
      testID="search-hit"
      leading={<CategoryTile category={hit.category} />}
      title={<HighlightedText segments={hit.titleSegments} />}
      subtitle={
        <Excerpt prefix={formatDate(hit.date, hit.datePrecision)} segments={hit.excerptSegments} />
      }
      numberOfLines={3}
      onPress={() => navigation.navigate('EventDetail', { eventId: hit.id })}
    />
  );
}

export function ItemHitRow({ hit }: { hit: ItemHit }): ReactNode {
  const { titleSegments, excerptSegments, contentIndex } = hit;
  const openItem = useOpenCaseItem();
  const { reference, title } = getCaseItemDisplay(hit, useDateFormatter());
  const excerpt = joinSegments(excerptSegments);
  const repeatsHeading = hit.type !== 'log' && (excerpt === title || reference.startsWith(excerpt));

  return (
    <CaseItemRow
      testID="search-hit"
      item={hit}
      title={titleSegments.length > 0 ? <HighlightedText segments={titleSegments} /> : undefined}
      subtitle={
        repeatsHeading ? undefined : <Excerpt prefix={reference} segments={excerptSegments} />
      }
      numberOfLines={3}
      onPress={() => openItem(hit, contentIndex ?? undefined)}
    />
  );
}

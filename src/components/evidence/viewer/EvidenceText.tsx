import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountPassagesQuery, useListPassagesQuery } from '../../../store/evidenceApi';
import { EvidenceItem } from '../../../types/evidence';
import { getPageRange, getPageRow } from '../../../utils/paging';
import { PendingRow } from '../../lists/PendingRow';
import { QueryView } from '../../ui/QueryView';
import { Passage, PassageList } from '../preview/PassageList';

interface EvidenceTextProps {
  item: EvidenceItem;
  initialPassageIndex?: number;
}

/** Reads the stored passages a page at a time, so that the text is never in memory whole. */
export function EvidenceText({ item, initialPassageIndex }: EvidenceTextProps): ReactNode {
  return (
    <QueryView query={useCountPassagesQuery(item.id)} skeleton={null}>
      {passageCount => (
        <PassageList
          passageCount={passageCount}
          hasUnsupportedEncoding={item.hasUnsupportedEncoding}
          initialIndex={initialPassageIndex}
          renderPassage={index => <StoredPassage evidenceId={item.id} passageIndex={index} />}
        />
      )}
    </QueryView>
  );
}

function StoredPassage({
  evidenceId,
  passageIndex,
}: {
  evidenceId: string;
  passageIndex: number;
}): ReactNode {
  const pageQuery = useListPassagesQuery({ evidenceId, range: getPageRange(passageIndex) });
  const text = getPageRow(pageQuery.currentData, passageIndex);
  if (text !== undefined) {
    return <Passage text={text} />;
  }
  return (
    <View style={styles.placeholder}>{pageQuery.isError && <PendingRow query={pageQuery} />}</View>
  );
}

const styles = StyleSheet.create({
  // About the height of a full passage, so that the list does not mount more rows while loading.
  placeholder: { height: 600 },
});

import { skipToken } from '@reduxjs/toolkit/query/react';
import { ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EvidenceContent } from '../../components/evidence/viewer/EvidenceContent';
import { EvidenceGallery } from '../../components/evidence/viewer/EvidenceGallery';
import { EvidenceSummary } from '../../components/evidence/viewer/EvidenceSummary';
import { IntegrityCard } from '../../components/evidence/viewer/IntegrityCard';
import { ViewerHeader } from '../../components/evidence/viewer/ViewerHeader';
import { ViewerToolbar } from '../../components/evidence/viewer/ViewerToolbar';
import { CitingEvents } from '../../components/timeline/CitingEvents';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { createThemedStyles } from '../../context/ThemeContext';
import {
  useCheckFileExistsQuery,
  useGetEvidenceQuery,
  useListEvidenceIdsQuery,
} from '../../store/evidenceApi';
import { EvidenceItem } from '../../types/evidence';
import { ScreenProps } from '../../types/routes';
import { opensAsConversation } from '../../utils/chatStatus';
import { buildEventPrefill } from '../../utils/evidenceItems';

const PHOTO_ASPECT_RATIO = 4 / 3;

export function EvidenceViewerScreen(screenProps: ScreenProps<'EvidenceViewer'>): ReactNode {
  const { evidenceId, query } = screenProps.route.params;
  const itemQuery = useGetEvidenceQuery(evidenceId);
  const idsQuery = useListEvidenceIdsQuery(query ?? skipToken, { refetchOnMountOrArgChange: true });
  return (
    <QueryScreen query={itemQuery}>
      {item => (
        <EvidenceViewer
          {...screenProps}
          item={item}
          evidenceIds={idsQuery.data?.includes(item.id) ? idsQuery.data : [item.id]}
        />
      )}
    </QueryScreen>
  );
}

interface EvidenceViewerProps extends ScreenProps<'EvidenceViewer'> {
  item: EvidenceItem;
  evidenceIds: string[];
}

function EvidenceViewer({ route, navigation, item, evidenceIds }: EvidenceViewerProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const collapsedHeight = Math.min(width / PHOTO_ASPECT_RATIO, height / 2);
  const { passageIndex } = route.params;
  const [isExpanded, setIsExpanded] = useState(passageIndex !== undefined);
  const isFileMissing = useCheckFileExistsQuery(item.fileUri).currentData === false;
  const index = evidenceIds.indexOf(item.id);

  const toggleExpanded = (): void => setIsExpanded(current => !current);
  const showItem = (itemIndex: number): void =>
    navigation.setParams({ evidenceId: evidenceIds[itemIndex] });

  function exitDeletedItem(): void {
    if (opensAsConversation(item.chatStatus)) {
      // The screen below can be the conversation that was just deleted.
      navigation.popTo('CaseHome', { caseId: item.caseId }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ViewerHeader item={item} onDeleted={exitDeletedItem} />
      <View style={[styles.content, isExpanded ? styles.expanded : { height: collapsedHeight }]}>
        {item.reportImageUri === null ? (
          <EvidenceContent
            key={item.id}
            item={item}
            isFileMissing={isFileMissing}
            initialPassageIndex={passageIndex}
          />
        ) : (
          <EvidenceGallery
            key={evidenceIds.length}
            evidenceIds={evidenceIds}
            index={index}
            onIndexChange={showItem}
            onTap={toggleExpanded}
          />
        )}
      </View>
      <ViewerToolbar
        index={index}
        itemCount={evidenceIds.length}
        isExpanded={isExpanded}
        onIndexChange={showItem}
        onToggleExpanded={toggleExpanded}
      />
      {!isExpanded && (
        <ScreenBody key={item.id}>
          <EvidenceSummary item={item} />
          <CitingEvents caseId={item.caseId} itemId={item.id} prefill={buildEventPrefill([item])} />
          <IntegrityCard item={item} isFileMissing={isFileMissing} />
        </ScreenBody>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  expanded: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useLazyBuildMessageEventFieldsQuery } from '../../store/chatApi';
import { clearMessageSelection, selectMessageSelection } from '../../store/chatSlice';
import { spacing } from '../../theme/metrics';
import { EvidenceItem } from '../../types/evidence';
import { formatCount } from '../../utils/format';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/ScreenFooter';

/** Shows "Add to timeline" while messages are selected. */
export function SelectionFooter({ item }: { item: EvidenceItem }): ReactNode {
  const { id: evidenceId, caseId } = item;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const [buildEventFields] = useLazyBuildMessageEventFieldsQuery();
  const messageIndices = useAppSelector(state => selectMessageSelection(state, evidenceId));

  // Leaving the chat ends the selection. Locking, which also unmounts this, does not.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(clearMessageSelection(evidenceId))),
    [navigation, dispatch, evidenceId],
  );

  async function openEventForm(): Promise<void> {
    const prefill = await buildEventFields({ evidenceId, messageIndices }).unwrap();
    navigation.navigate('NewEvent', { caseId, prefill });
  }

  if (messageIndices.length === 0) {
    return null;
  }
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <IconButton
          icon="close"
          label="Clear selection"
          onPress={() => dispatch(clearMessageSelection(evidenceId))}
        />
        <View style={styles.action}>
          <Button
            icon="timeline-plus-outline"
            label={`Add ${formatCount(messageIndices.length, 'message')} to timeline`}
            onPress={() => showOutcome(openEventForm())}
          />
        </View>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // Puts the close button below the column of selection marks.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: -spacing.md },
  action: { flex: 1 },
});

import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import { EvidenceSelection } from '../../../types/evidence';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Touchable } from '../../ui/Touchable';
import { useSelectionActions } from './useSelectionActions';

interface SelectionActionBarProps {
  selection: EvidenceSelection;
  onDone(): void;
}

export function SelectionActionBar({ selection, onDone }: SelectionActionBarProps): ReactNode {
  const { annotateItems, dateItems, addItemsToEvent, deleteItems } = useSelectionActions(
    selection,
    onDone,
  );
  const actions = [
    { label: 'Tag', icon: 'tag-outline', color: 'primary', onPress: annotateItems },
    { label: 'Date', icon: 'calendar-outline', color: 'primary', onPress: dateItems },
    {
      label: 'Add to event',
      icon: 'timeline-plus-outline',
      color: 'primary',
      onPress: addItemsToEvent,
    },
    { label: 'Delete', icon: 'trash-can-outline', color: 'danger', onPress: deleteItems },
  ] as const;

  return (
    <ScreenFooter>
      <Row canWrap>
        {actions.map(({ label, icon, color, onPress }) => (
          <Touchable
            key={label}
            disabled={selection.evidenceIds.length === 0}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.floatingButton,
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});

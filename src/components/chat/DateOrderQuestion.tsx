import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { startChatIndexing } from '../../store/chatThunks';
import { spacing } from '../../theme/metrics';
import { AmbiguousDate, DATE_ORDERS } from '../../types/chat';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';

export const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first' } as const;

interface DateOrderQuestionProps {
  evidenceId: string;
  date: AmbiguousDate;
}

export function DateOrderQuestion({ evidenceId, date }: DateOrderQuestionProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  return (
    <ScreenBody>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {`Which day is ${date.text}?`}
        </AppText>
        <AppText color="textSecondary">
          The dates in this chat can be read in two ways. Choose the one used by the phone that
          exported it.
        </AppText>
      </View>
      <RowGroup>
        {DATE_ORDERS.map(dateOrder => (
          <ListRow
            key={dateOrder}
            leading={<IconTile icon="calendar-outline" />}
            title={formatDate(date[dateOrder], 'full')}
            subtitle={DATE_ORDER_LABELS[dateOrder]}
            hasChevron
            onPress={() => dispatch(startChatIndexing({ evidenceId, dateOrder }))}
          />
        ))}
      </RowGroup>
      <AppText variant="small" color="textTertiary">
        You can change your answer until you add a message to the timeline. The file itself stays as
        it is.
      </AppText>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.lg },
});

import { useIsFocused } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListDraftFormNamesQuery } from '../../store/timelineApi';
import { spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';

interface UnsavedDraftBannerProps {
  caseId: string;
  formNamePrefix: string;
  message: string;
  onContinue(draftName: string): void;
}

/** Offers the draft of a new record whose form was open when the app was killed. */
export function UnsavedDraftBanner({
  caseId,
  formNamePrefix,
  message,
  onContinue,
}: UnsavedDraftBannerProps): ReactNode {
  const { currentData: formNames, isFetching } = useListDraftFormNamesQuery(caseId, {
    skip: !useIsFocused(),
  });
  const draftName = formNames?.find(name => name.startsWith(formNamePrefix));
  if (draftName === undefined || isFetching) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="history"
        message={message}
        action={{ label: 'Continue', onPress: () => onContinue(draftName) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

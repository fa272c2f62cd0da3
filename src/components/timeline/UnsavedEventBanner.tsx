import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListDraftFormNamesQuery } from '../../store/timelineApi';
import { spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { NEW_EVENT_FORM_NAME } from './eventFormSchema';

/** Offers the draft of a new event whose form was open when the app was killed. */
export function UnsavedEventBanner({ caseId }: { caseId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: formNames, isFetching } = useListDraftFormNamesQuery(caseId, {
    skip: !useIsFocused(),
  });
  const draftName = formNames?.find(name => name.startsWith(NEW_EVENT_FORM_NAME));
  if (draftName === undefined || isFetching) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="history"
        message="You have an unsaved event."
        action={{
          label: 'Continue',
          onPress: () => navigation.navigate('NewEvent', { caseId, draftName }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

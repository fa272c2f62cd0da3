import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { UnsavedDraftBanner } from '../../components/forms/UnsavedDraftBanner';
import { NEW_LOG_ENTRY_FORM_NAME } from '../../components/log/logEntryFormSchema';
import { LogList } from '../../components/log/LogList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { QueryView } from '../../components/ui/QueryView';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGetLogOutlineQuery, useListLogPageQuery } from '../../store/logApi';
import { getPageRange } from '../../utils/paging';

export function LogSection({ caseId }: { caseId: string }): ReactNode {
  const navigation = useNavigation();
  const savedEntry = useAppSelector(state => state.log[caseId]);
  // Loads the first page together with the outline, so that rows mount with their content.
  useListLogPageQuery({ caseId, range: getPageRange(0) });
  const outlineQuery = useGetLogOutlineQuery({ caseId, savedEntry });
  const openEditor = (): void => navigation.navigate('NewLogEntry', { caseId });

  return (
    <>
      <UnsavedDraftBanner
        caseId={caseId}
        formNamePrefix={NEW_LOG_ENTRY_FORM_NAME}
        message="You have an unsaved entry."
        onContinue={openEditor}
      />
      <QueryView query={outlineQuery}>
        {outline =>
          outline.months.length === 0 ? (
            <EmptyState
              illustration="log"
              title="No entries yet"
              message="Write about your days in your own words. The log stays out of reports unless you choose to include it."
            >
              <Button label="New entry" icon="plus" onPress={openEditor} />
            </EmptyState>
          ) : (
            <>
              <LogList outline={outline} />
              <FloatingButton label="New entry" onPress={openEditor} />
            </>
          )
        }
      </QueryView>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useListCasesQuery } from '../../../store/caseApi';
import { resolveIncomingFiles } from '../../../store/importThunks';
import { PickedFile } from '../../../types/services/media';
import { formatCount } from '../../../utils/format';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { SkeletonCard } from '../../ui/Skeleton';

/** Asks which case receives the files from "Open in Daybinder". */
export function IncomingFilesSheet({ files }: { files: PickedFile[] }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const casesQuery = useListCasesQuery();

  function addToCase(caseId: string): void {
    navigation.navigate('CaseHome', { caseId, section: 'evidence' });
    dispatch(resolveIncomingFiles(caseId));
  }

  return (
    <Sheet
      title="Add to which case?"
      message={(files.length === 1 && files[0].fileName) || formatCount(files.length, 'file')}
      onClose={() => dispatch(resolveIncomingFiles(null))}
    >
      <QueryView query={casesQuery} skeleton={<SkeletonCard />}>
        {cases => (
          <RowGroup isPlain>
            {cases.map(({ id, title }) => (
              <ListRow
                key={id}
                leading={<IconTile icon="folder-outline" />}
                title={title}
                numberOfLines={2}
                hasChevron
                onPress={() => addToCase(id)}
              />
            ))}
            <ListRow
              leading={<IconTile icon="plus" />}
              tone="primary"
              title="New case"
              onPress={() => navigation.navigate('CaseForm', {})}
            />
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

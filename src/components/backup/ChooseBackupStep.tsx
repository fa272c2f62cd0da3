import { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { pickBackupFile } from '../../store/restoreThunks';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { StepHeading } from '../ui/StepHeading';
import { FlowStep } from './FlowStep';

export function ChooseBackupStep(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <FlowStep
      flowName="restore"
      jobTitle="Reading the file"
      action={
        <Button
          label="Choose the file"
          icon="folder-open-outline"
          onPress={() => dispatch(pickBackupFile())}
        />
      }
    >
      <StepHeading
        icon="backup-restore"
        title="Bring your cases back"
        message="Nothing that is on this phone is overwritten or deleted."
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="archive-lock-outline" />}
          title="Find your backup file"
          subtitle="Its name is “Archive” and a date, unless you renamed it."
        />
        <ListRow
          leading={<IconTile icon="key-outline" />}
          title="Enter its passphrase"
          subtitle="The one you chose for the backup, not your PIN."
        />
        <ListRow
          leading={<IconTile icon="text-box-check-outline" />}
          title="See what it holds"
          subtitle="Every item is checked before anything is added."
        />
      </RowGroup>
    </FlowStep>
  );
}

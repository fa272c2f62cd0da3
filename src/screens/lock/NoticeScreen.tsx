import { ReactNode } from 'react';
import { FirstRunLayout } from '../../components/lock/FirstRunLayout';
import { StatementList } from '../../components/settings/StatementList';
import { DISCLAIMER_STATEMENTS, OFFLINE_STATEMENT } from '../../components/settings/statements';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

export function NoticeScreen(): ReactNode {
  const { clock } = useServices();
  const [updateSettings, { isError }] = useUpdateSettingsMutation();
  return (
    <FirstRunLayout
      title="Before you begin"
      message="Daybinder helps you get your facts in order before you meet a lawyer."
      error={isError ? 'This could not be saved. Free some storage, then try again.' : undefined}
      action={
        <Button
          label="I understand"
          onPress={() => updateSettings({ disclaimerAcceptedAt: clock.now() })}
        />
      }
    >
      <StatementList statements={[...DISCLAIMER_STATEMENTS, OFFLINE_STATEMENT]} />
    </FirstRunLayout>
  );
}

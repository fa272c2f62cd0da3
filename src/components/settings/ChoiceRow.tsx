import { ReactNode } from 'react';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { Settings } from '../../types/settings';
import { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useMenu } from '../ui/useMenu';

interface ChoiceRowProps<Name extends keyof Settings> {
  settingName: Name;
  icon: IconName;
  title: string;
  /** Explains the setting above its options. */
  message?: string;
  options: readonly { value: Settings[Name]; label: string }[];
}

/** Shows a setting's current option, and lists all of them in a sheet when pressed. */
export function ChoiceRow<Name extends keyof Settings>({
  settingName,
  icon,
  title,
  message,
  options,
}: ChoiceRowProps<Name>): ReactNode {
  const currentValue = useSettings()[settingName];
  const [updateSettings] = useUpdateSettingsMutation();
  const showMenu = useMenu();
  const showOutcome = useOutcomeToast();

  const items = options.map(({ value, label }) => ({
    title: label,
    isSelected: value === currentValue,
    onPress: () => showOutcome(updateSettings({ [settingName]: value }).unwrap()),
  }));

  return (
    <ListRow
      icon={icon}
      title={title}
      value={items.find(item => item.isSelected)?.title}
      hasChevron
      onPress={() => showMenu({ title, message, items })}
    />
  );
}

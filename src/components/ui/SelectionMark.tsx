import { ReactNode } from 'react';
import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="textTertiary" />
  );
}

import { ReactNode } from 'react';

export function LogSection(_props: { caseId: string }): ReactNode {
  return null;
}

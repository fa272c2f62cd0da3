import { ReactNode } from 'react';

export function RecordingsSection(_props: { caseId: string }): ReactNode {
  return null;
}

import { ReactNode } from 'react';

export function ReportsSection(_props: { caseId: string }): ReactNode {
  return null;
}

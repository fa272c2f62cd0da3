import { ReactNode } from 'react';

export function EvidenceSection(_props: { caseId: string }): ReactNode {
  return null;
}

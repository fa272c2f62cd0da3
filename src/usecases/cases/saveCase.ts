import { v4 as createUuid } from 'uuid';
import { insertCase, updateCase } from '../../repositories/caseRepository';
import { CaseFields } from '../../types/case';
import { AppDependencies } from '../../types/dependencies';
import { commitCaseChange } from './commitCaseChange';

/** Creates a case, or updates the one with `caseId`. Resolves its id. */
export async function saveCase(
  dependencies: AppDependencies,
  { caseId, fields }: { caseId?: string; fields: CaseFields },
): Promise<string> {
  if (caseId !== undefined) {
    await commitCaseChange(dependencies, caseId, transaction =>
      updateCase(transaction, caseId, fields),
    );
    return caseId;
  }
  const id = createUuid();
  const now = dependencies.clock.now();
  await insertCase(dependencies.database, { ...fields, id, createdAt: now, updatedAt: now });
  return id;
}

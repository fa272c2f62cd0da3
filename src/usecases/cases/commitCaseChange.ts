import { markCaseChanged } from '../../repositories/caseRepository';
import { SqlExecutor } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';

/** Runs `work` in a transaction that also updates the case's "last updated" time. */
export function commitCaseChange<Result>(
  { database, clock }: AppDependencies,
  caseId: string,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    await markCaseChanged(transaction, caseId, clock.now());
    return work(transaction);
  });
}

import { deleteEventRow } from '../../repositories/eventRepository';
import { AppDependencies } from '../../types/dependencies';
import { TimelineEvent } from '../../types/event';
import { commitCaseChange } from '../cases/commitCaseChange';

/** The items that the event links to are kept. */
export function deleteEvent(
  dependencies: AppDependencies,
  { id, caseId }: Pick<TimelineEvent, 'id' | 'caseId'>,
): Promise<void> {
  return commitCaseChange(dependencies, caseId, transaction => deleteEventRow(transaction, id));
}

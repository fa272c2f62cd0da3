import { getEvidence } from '../../../src/repositories/evidenceRepository';
import { saveCase } from '../../../src/usecases/cases/saveCase';
import { saveLogEntry } from '../../../src/usecases/log/saveLogEntry';
import { saveEvent } from '../../../src/usecases/timeline/saveEvent';
import { buildEventFields } from '../../../src/utils/eventFields';
import { buildCase } from '../../builders';
import { confirmRecord, listConfirmedIds, trackEdit } from '../model';
import { Action, ActionContext, chooseRecordId } from './action';

async function createCase({ app, model, choice }: ActionContext) {
  const notes = `Notes ${choice}`;
  const id = await saveCase(app, { fields: buildCase({ notes }) });
  confirmRecord(model, { id, caseId: id, table: 'cases', content: notes });
}

/** The event links to every item of the case, and cites a message of each chat. */
async function buildLinkedEvent({ app, model, caseId, choice }: ActionContext) {
  const fields = buildEventFields({
    title: `Event ${choice}`,
    date: '2026-12-04',
    evidenceIds: listConfirmedIds(model, 'evidence', caseId),
    recordingIds: listConfirmedIds(model, 'recordings', caseId),
    logIds: listConfirmedIds(model, 'log_entries', caseId),
  });
  for (const evidenceId of fields.evidenceIds) {
    if ((await getEvidence(app.database, evidenceId)).chatStatus === 'parsed') {
      fields.messageLinks.push({ evidenceId, messageIndex: 1 });
    }
  }
  const linkedIds = [...fields.evidenceIds, ...fields.recordingIds, ...fields.logIds];
  return { fields, record: { caseId, table: 'events' as const, content: fields.title, linkedIds } };
}

async function addEvent(context: ActionContext) {
  const { fields, record } = await buildLinkedEvent(context);
  const { id } = await saveEvent(context.app, { caseId: context.caseId, fields });
  confirmRecord(context.model, { ...record, id });
}

async function editEvent(context: ActionContext) {
  const { app, model, caseId } = context;
  const id = chooseRecordId(context, 'events');
  if (id !== undefined) {
    const { fields, record } = await buildLinkedEvent(context);
    await trackEdit(model, { ...record, id }, saveEvent(app, { caseId, eventId: id, fields }));
  }
}

function buildLogEntryInput({ caseId, choice }: ActionContext) {
  const fields = { date: '2026-12-04', mood: null, body: `Entry ${choice}` };
  return { fields, record: { caseId, table: 'log_entries' as const, content: fields.body } };
}

async function addLogEntry(context: ActionContext) {
  const { fields, record } = buildLogEntryInput(context);
  const { id } = await saveLogEntry(context.app, { caseId: context.caseId, fields });
  confirmRecord(context.model, { ...record, id });
}

async function editLogEntry(context: ActionContext) {
  const { app, model, caseId } = context;
  const id = chooseRecordId(context, 'log_entries');
  if (id !== undefined) {
    const { fields, record } = buildLogEntryInput(context);
    const edit = saveLogEntry(app, { caseId, logEntryId: id, fields });
    await trackEdit(model, { ...record, id }, edit);
  }
}

export const RECORD_ACTIONS = {
  createCase: { operationCount: 1, performAction: createCase },
  addLogEntry: { operationCount: 4, performAction: addLogEntry },
  editLogEntry: { operationCount: 5, performAction: editLogEntry },
  addEvent: { operationCount: 20, performAction: addEvent },
  editEvent: { operationCount: 20, performAction: editEvent },
} satisfies Record<string, Action>;

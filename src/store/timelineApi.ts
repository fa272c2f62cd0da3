import { listCaseItems } from '../repositories/caseItemRepository';
import { listDraftFormNames } from '../repositories/draftRepository';
import { getEvent, listCitingEvents } from '../repositories/eventRepository';
import { deleteEvent } from '../usecases/timeline/deleteEvent';
import { getTimelineOutline } from '../usecases/timeline/getTimelineOutline';
import { linkEvidenceToEvent } from '../usecases/timeline/linkEvidenceToEvent';
import { listLinkCandidates } from '../usecases/timeline/listLinkCandidates';
import { listTimelinePage } from '../usecases/timeline/listTimelinePage';
import { saveEvent } from '../usecases/timeline/saveEvent';
import { api, defineMutation, defineQuery } from './api';

export const {
  useGetTimelineOutlineQuery,
  useListTimelinePageQuery,
  useGetEventQuery,
  useListCitingEventsQuery,
  useListCaseItemsQuery,
  useListLinkCandidatesQuery,
  useListDraftFormNamesQuery,
  useSaveEventMutation,
  useLinkEvidenceToEventMutation,
  useDeleteEventMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTimelineOutline: build.query(defineQuery(getTimelineOutline)),
    listTimelinePage: build.query(defineQuery(listTimelinePage)),
    getEvent: build.query(
      defineQuery(({ database }, eventId: string) => getEvent(database, eventId)),
    ),
    listCitingEvents: build.query(
      defineQuery(({ database }, itemId: string) => listCitingEvents(database, itemId)),
    ),
    listCaseItems: build.query(
      defineQuery(({ database }, ids: string[]) => listCaseItems(database, ids)),
    ),
    listLinkCandidates: build.query(defineQuery(listLinkCandidates)),
    listDraftFormNames: build.query(
      defineQuery(({ database }, ownerId: string) => listDraftFormNames(database, ownerId)),
    ),
    saveEvent: build.mutation(defineMutation(saveEvent)),
    linkEvidenceToEvent: build.mutation(defineMutation(linkEvidenceToEvent)),
    deleteEvent: build.mutation(defineMutation(deleteEvent)),
  }),
});

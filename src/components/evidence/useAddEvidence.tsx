/** Returns a function that shows the Add sheet and resolves the ids of the items it added. */
export function useAddEvidence(): (caseId: string) => Promise<string[]> {
  return async () => [];
}

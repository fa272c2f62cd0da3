import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { QueryResult } from '../../store/api';
import { extractChatEntry, ExtractedEntry } from '../../usecases/chat/extractChatEntry';
import { logError } from '../../utils/logger';
import { resolveDataPath } from '../../utils/paths';

/** Extracts one entry of a chat's ZIP to the cache, and deletes the copy on unmount. */
export function useExtractedEntry(fileUri: string, entryName: string): QueryResult<ExtractedEntry> {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: ExtractedEntry; error?: unknown }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const archivePath = resolveDataPath(services.fileStore, fileUri);
    const extraction = extractChatEntry(services, { archivePath, entryName }, signal);
    extraction.then(
      data => signal.aborted || setOutcome({ data }),
      (error: unknown) => signal.aborted || setOutcome({ error }),
    );

    return () => {
      controller.abort();
      setOutcome({});
      extraction
        .then(({ outputDirectory }) => services.fileStore.deletePath(outputDirectory))
        .catch((error: unknown) => logError('deleteExtractedEntry', error));
    };
  }, [services, fileUri, entryName, attemptCount]);

  return { ...outcome, refetch: () => setAttemptCount(count => count + 1) };
}

import { listTags } from '../../repositories/evidenceRepository';
import { SqlExecutor } from '../../types/database';
import { normalizeTags } from '../../utils/tags';

/** A case stores one spelling of each tag, because SQLite ignores letter case for ASCII only. */
export async function resolveTags(
  executor: SqlExecutor,
  caseId: string,
  tags: string[] = [],
): Promise<string[]> {
  return tags.length === 0 ? [] : normalizeTags(tags, await listTags(executor, caseId));
}

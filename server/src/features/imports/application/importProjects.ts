import {
  normalizeProjectCode,
  summarizeImport,
  type ImportSummary,
  type RegisterRow,
} from '@kosmark/domain';
import { chunk, sortBy } from 'es-toolkit';
import { v7 as createTimeOrderedId } from 'uuid';
import type { RequestContext } from '../../../Context';
import {
  buildOpeningRecords,
  buildImportedProject,
  type ImportedProject,
  type ImportOrigin,
} from './buildRecords';
import type { ImportStore } from './ImportStore';
import type { FileParser, RegisterUpload } from './ImportTask';

/** Other requests are served between batches. */
const BATCH_SIZE = 250;

/** Sorted by code, so that concurrent imports lock codes in the same order and cannot deadlock. */
function listValidProjects(rows: RegisterRow[]): ImportedProject[] {
  const projects = rows
    .filter(row => row.outcome === 'imported')
    .map(({ values }) => ({ ...values, id: createTimeOrderedId() }));
  return sortBy(projects, [project => normalizeProjectCode(project.code)]);
}

/** Resolves the projects whose codes were not taken. */
async function saveBatch(
  store: ImportStore,
  projects: ImportedProject[],
  origin: ImportOrigin,
): Promise<ImportedProject[]> {
  const newProjects = projects.map(project => buildImportedProject(project, origin));
  const insertedIds = new Set(await store.insertNewProjects(newProjects));
  const insertedProjects = projects.filter(project => insertedIds.has(project.id));
  await store.insertOpeningRecords(buildOpeningRecords(insertedProjects, origin));
  return insertedProjects;
}

export async function importProjects(
  { runInTransaction, actor, device, now }: RequestContext,
  parseFile: FileParser,
  upload: RegisterUpload,
): Promise<ImportSummary> {
  const { rows } = await parseFile(upload);
  const { fileName, settings } = upload;
  const origin = { actor, device, now, fileName, asOfDate: settings.asOfDate };
  const insertedCodes = new Set<string>();

  await runInTransaction(async transaction => {
    for (const batch of chunk(listValidProjects(rows), BATCH_SIZE)) {
      const insertedProjects = await saveBatch(transaction.imports, batch, origin);
      insertedProjects.forEach(project => insertedCodes.add(project.code));
    }
    if (insertedCodes.size > 0) {
      transaction.publishEvents([
        { type: 'sync_required', audience: { group: 'all_project_readers', userIds: [] } },
      ]);
    }
  });
  return summarizeImport(rows, code => !insertedCodes.has(code));
}

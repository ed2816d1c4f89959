import type { AuditEntry, FlaggedProject, Page } from '@kosmark/domain';
import { readdir } from 'node:fs/promises';
import type { TestServer, TestUser } from './startTestServer';
import { requireSuccess } from './TestClient';

export function readTestProject(
  reader: TestUser,
  project: { id: string },
): Promise<FlaggedProject> {
  return requireSuccess(reader.api.get<FlaggedProject>(`/projects/${project.id}`));
}

/** Resolves the items of the first page of the list at `path`. */
export async function listItems<Item>(reader: TestUser, path: string): Promise<Item[]> {
  const page = await requireSuccess(reader.api.get<Page<Item>>(path));
  return page.items;
}

export async function listItemIds(reader: TestUser, path: string): Promise<string[]> {
  const items = await listItems<{ id: string }>(reader, path);
  return items.map(item => item.id);
}

/** Newest first. */
export function listAuditEntries(admin: TestUser, record: { id: string }): Promise<AuditEntry[]> {
  return listItems(admin, `/audit-log?entityId=${record.id}`);
}

/** Counts thumbnails and pending markers too. */
export async function countMediaFiles(server: TestServer): Promise<number> {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).length;
}

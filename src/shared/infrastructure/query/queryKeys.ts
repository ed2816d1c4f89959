import type { Entity, RecordChange } from '@kosmark/domain';
import type { QueryKey } from '@tanstack/react-query';

type ProjectTopic = 'updates' | 'comments' | 'finance' | 'documents' | 'hindrances' | 'history';

export const DIVISION_TOPICS = ['review-queue', 'notifications', 'users', 'audit-log'] as const;
type DivisionTopic = (typeof DIVISION_TOPICS)[number];

/** `parameters` distinguish several queries of one topic. */
export function createProjectKey(
  projectId: string,
  topic: ProjectTopic,
  ...parameters: unknown[]
): QueryKey {
  return [projectId, topic, ...parameters];
}

export function createDivisionKey(topic: DivisionTopic, ...parameters: unknown[]): QueryKey {
  return [topic, ...parameters];
}

const INVALIDATED_TOPICS: Record<Entity, { project: ProjectTopic[]; division: DivisionTopic[] }> = {
  project: { project: ['history'], division: ['audit-log'] },
  update: { project: ['updates', 'documents'], division: ['review-queue', 'notifications'] },
  comment: { project: ['comments', 'updates'], division: [] },
  financial_entry: { project: ['finance'], division: [] },
  attachment: { project: ['documents'], division: [] },
  hindrance: { project: ['hindrances'], division: [] },
  user: { project: [], division: ['users', 'audit-log'] },
  notification: { project: [], division: ['notifications'] },
};

export function getInvalidatedKeys({ entity, projectId = '' }: RecordChange): QueryKey[] {
  const { project, division } = INVALIDATED_TOPICS[entity];
  return [
    ...project.map(topic => createProjectKey(projectId, topic)),
    ...division.map(topic => createDivisionKey(topic)),
  ];
}

export function isKeyOfProjects([scope]: QueryKey, projectIds: string[]): boolean {
  return projectIds.some(projectId => projectId === scope);
}

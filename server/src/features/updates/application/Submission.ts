import type { Actor, Project, SubmitUpdateInput, Timestamp } from '@kosmark/domain';
import type { StoredUpdate } from './UpdateStore';

/** An update that is authorised and not yet stored. */
export interface Submission {
  author: Actor;
  input: SubmitUpdateInput;
  /** Locked until the transaction ends. */
  project: Project;
  /** The returned updates that the submission corrects, newest first. */
  predecessors: StoredUpdate[];
  receivedAt: Timestamp;
}

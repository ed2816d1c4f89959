import type { Entity } from '@kosmark/domain';
import type { z } from 'zod';

/** Records that `POST url` creates and `PATCH url/:id` edits. */
export interface ApiCollection<StoredRecord> {
  entity: Entity;
  url: string;
  recordSchema: z.ZodType<StoredRecord>;
}

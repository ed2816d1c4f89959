import { z } from 'zod';

export const entitySchema = z.enum([
  'project',
  'update',
  'financial_entry',
  'attachment',
  'user',
  'hindrance',
  'comment',
  'notification',
]);
export type Entity = z.infer<typeof entitySchema>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const recordChangeSchema = z.object({
  entity: entitySchema,
  id: z.string(),
  /** Set for a project and for every record that belongs to one. */
  projectId: z.string().optional(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  /** The access token is invalid or its session has ended. The server then closes the socket. */
  z.object({ type: z.literal('unauthorized') }),
  z.object({ type: z.literal('pong') }),
  recordChangeSchema.extend({ type: z.literal('record.changed') }),
  /** Changes were missed or are too many to name, so the client catches up as after a reconnect. */
  z.object({ type: z.literal('sync.required') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

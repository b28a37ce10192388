import * as v from 'valibot';
import { parseJson } from '../utils/parseJson';

const commonEntries = { commandId: v.string(), tappedAt: v.number() };

const actionCommandSchema = v.object({
  ...commonEntries,
  type: v.picklist(['got-it', 'snooze-10']),
  todoId: v.string(),
  scheduledDueAt: v.number(),
});

const voiceCommandSchema = v.object({
  ...commonEntries,
  type: v.literal('voice'),
  text: v.string(),
});

const refreshCommandSchema = v.object({
  ...commonEntries,
  type: v.literal('refresh'),
});

export const commandSchema = v.union([
  actionCommandSchema,
  voiceCommandSchema,
  refreshCommandSchema,
]);

/** A request that native code queues for TypeScript. Times are epoch milliseconds. */
export type Command = v.InferOutput<typeof commandSchema>;

export type VoiceRequest = Omit<
  v.InferOutput<typeof voiceCommandSchema>,
  'type'
>;

export function parseCommand(text: string): Command | null {
  return parseJson(commandSchema, text);
}

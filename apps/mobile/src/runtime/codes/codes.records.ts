import * as v from 'valibot';
import { newId } from '@/device/ids';
import { defineRecords } from '@/records/recordSet';

const CodeItemSchema = v.object({
  id: v.string(),
  content: v.string(),
  format: v.string(),
  source: v.picklist(['scan', 'generated']),
  at: v.number(),
});

export type CodeItem = v.InferOutput<typeof CodeItemSchema>;

export const codeItems = defineRecords<CodeItem>({
  kind: 'code',
  version: 1,
  schema: CodeItemSchema,
  order: (a, b) => b.at - a.at,
});

/** A code that is already in the history moves to its top. */
export async function rememberCode(code: Omit<CodeItem, 'id' | 'at'>): Promise<void> {
  const known = (await codeItems.all()).find(
    ({ content, format, source }) =>
      content === code.content && format === code.format && source === code.source,
  );
  await codeItems.put({ ...code, id: known?.id ?? newId(), at: Date.now() });
}

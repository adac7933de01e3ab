import * as z from 'zod';
import { EXPORT_FORMATS, statusesSchema } from '@/lib/export/export-options';
import type { ExportOptions } from '@/lib/export/export-options';
import type { Runtime } from '@/lib/runtime';

const rememberedOptionsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  statuses: statusesSchema,
  includesAmounts: z.boolean(),
});

/** Only the options that cannot drop a billable call from the next invoice. */
export type RememberedOptions = z.infer<typeof rememberedOptionsSchema>;

/** Returns null before the first export, and when the stored options are not valid. */
export async function loadRememberedOptions({
  repositories,
}: Runtime): Promise<RememberedOptions | null> {
  const storedOptions = await repositories.exports.getLastOptions();
  return rememberedOptionsSchema.safeParse(storedOptions).data ?? null;
}

export function rememberOptions(
  { repositories }: Runtime,
  { format, statuses, includesAmounts }: ExportOptions,
): Promise<void> {
  return repositories.exports.saveLastOptions({
    format,
    statuses: statuses.includes('billable') ? statuses : ['billable'],
    includesAmounts,
  });
}

import * as z from 'zod';
import { EXPORT_FORMATS, statusesSchema } from '@/lib/export/export-options';
import type { ExportOptions } from '@/lib/export/export-options';
import type { Runtime } from '@/lib/runtime';

const rememberedOptionsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  statuses: statusesSchema,
  minDurationSec: z.int().nonnegative(),
  completedOnly: z.boolean(),
  includesAmounts: z.boolean(),
});

/** All but the dates and tags, which select one particular invoice. */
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
  { dateRange, tagIds, ...options }: ExportOptions,
): Promise<void> {
  return repositories.exports.saveLastOptions(options);
}

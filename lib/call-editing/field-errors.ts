import type * as z from 'zod';

export type FieldErrors<Input> = Partial<Record<keyof Input, string>>;

/** Returns the first error message of each invalid field of `input`. */
export function findFieldErrors<Input>(
  schema: z.ZodType<unknown, Input>,
  input: Input,
): FieldErrors<Input> {
  const errors: FieldErrors<Input> = {};
  for (const { path, message } of schema.safeParse(input).error?.issues ?? []) {
    errors[path[0] as keyof Input] ??= message;
  }
  return errors;
}

export function hasFieldErrors(errors: object): boolean {
  return Object.keys(errors).length > 0;
}

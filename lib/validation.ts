import type * as z from 'zod';
import { UserFacingError } from '@/lib/errors';

/** Returns the message of the first issue that `schema` finds in `value`, for a form field. */
export function findInputError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** Parses user input. The error omits `value`, which can be a name or a phone number. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  parameterName: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const userMessage = result.error.issues.map((issue) => issue.message).join('. ');
    throw new UserFacingError(`${parameterName} is invalid: ${userMessage}`, userMessage);
  }
  return result.data;
}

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

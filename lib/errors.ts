/** An expected failure that the user can act on. Screens show `userMessage`. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : defaultMessage;
}

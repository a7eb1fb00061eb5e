/** A failure that is shown to the user as it is: `message` first, and `detail` as a second line. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';

  constructor(
    message: string,
    readonly detail: string | null = null,
  ) {
    super(message);
  }
}

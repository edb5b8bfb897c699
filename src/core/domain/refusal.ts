/** Bad input or a broken rule. The message is written for the person, and nothing has been written. */
export class Refusal extends Error {
  override readonly name: string = "Refusal";

  constructor(
    message: string,
    /** The form field that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message);
  }
}

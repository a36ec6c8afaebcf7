/**
 * A request that Tyari turns down. `code` is one of common/errorCodes.js, `details` fills in its
 * message, and `beside` goes into the reply next to the error.
 */
export class Refusal extends Error {
  constructor(code, details, beside) {
    super(code);
    this.code = code;
    this.details = details;
    this.beside = beside;
  }
}

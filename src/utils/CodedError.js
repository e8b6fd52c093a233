/**
 * An error that callers branch on and screens translate by `code`.
 * `message` is technical English and is never shown to users.
 */
export default class CodedError extends Error {
  constructor(code, message) {
    super(message);
    // In the firmware Error.prototype is frozen, so assigning `name` would throw.
    Object.defineProperty(this, 'name', { value: 'CodedError' });
    this.code = code;
  }
}

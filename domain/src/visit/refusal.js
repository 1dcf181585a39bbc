/** Work that a visit's rules turn down. `code` is the API's error code. */
export class WorkRefusal extends Error {
  constructor(code, details = {}) {
    super(code);
    Object.assign(this, details, { code });
  }
}

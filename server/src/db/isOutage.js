const SYSTEM =
  /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EMFILE|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN|ENOTFOUND)$/;
const SQLITE = /^SQLITE_(FULL|BUSY|IOERR|CANTOPEN|ABORT|NOMEM)/;
// Classes of SQLSTATE: connection, deadlock or serialisation, out of resources, shutting down, I/O.
const POSTGRES = /^(08|40|53|57|58)[0-9A-Z]{3}$/;
// pg gives no code when the connection itself goes.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Postgres connection has been discarded)/;

/** Whether storage was full or away, so that the same request may succeed later. */
export const isOutage = (error) =>
  error.outage === true ||
  [SYSTEM, SQLITE, POSTGRES].some((codes) => codes.test(error.code ?? '')) ||
  LOST_CONNECTION.test(error.message);

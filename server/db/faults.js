const FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|EFBIG|53100)$/;
// PostgreSQL's classes 08, 53 and 57 are a lost connection, a lack of resources and a shutdown. 25006 is a standby.
const AWAY =
  /^(SQLITE_(IOERR|BUSY|CANTOPEN|READONLY)\w*|E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|IO|ROFS)|(08|53|57|58)\w{3}|25006|25P03|40P01)$/;
// pg gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** The refusal code for an error that comes from the disk or the database being out of service, if it does. */
export function storageFault({ code, message }) {
  if (FULL.test(code)) return 'storage_full';
  return AWAY.test(code) || CONNECTION_LOST.test(message) ? 'storage_away' : undefined;
}

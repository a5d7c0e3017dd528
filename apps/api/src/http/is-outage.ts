/** Sockets and disks, then PostgreSQL's classes for lost connections, exhausted resources, shutdown and I/O. */
const OUTAGE_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|EIO|08...|53...|57P0.|58030)$/;

/** node-postgres and libvips give these no code. */
const OUTAGE_MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable|No space left on device/;

/** True when something the shop stands on is down, so that trying again later can succeed. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    OUTAGE_CODES.test(String((error as { code?: unknown }).code)) ||
    OUTAGE_MESSAGES.test(error.message) ||
    isOutage(error.cause)
  );
}

import pg from 'pg';

/** The SQLSTATE classes for connection exceptions, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

const NETWORK_ERROR_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** `pg` and `pg-pool` give these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

/** True if a later retry can succeed without any change to the request. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', message } = error;
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  }
  return NETWORK_ERROR_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message);
}

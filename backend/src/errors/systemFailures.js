// The file system, SQLite and PostgreSQL each have their own codes.
const FULL_DISK = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const NO_CONNECTION = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
const DATABASE_REFUSES = /^(SQLITE_BUSY|08...|57P0.|53300|55000|3D000|55P03|25P03)$/;
// pg gives these no code.
const PG_GAVE_UP = /^(Connection terminated|timeout exceeded|Client .* is not queryable)/;

export const isFullDisk = (error) => FULL_DISK.test(error.code);

export const isDatabaseUnavailable = ({ code, message }) =>
  NO_CONNECTION.test(code) || DATABASE_REFUSES.test(code) || PG_GAVE_UP.test(message);

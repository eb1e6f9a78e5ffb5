import { codeOf } from "../errors";

/** Network errors, PostgreSQL's connection, rollback, resource and shutdown classes, and SQLite's disk faults. */
const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|(08|40|53|57)\w{3}|SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)\w*)$/;

/** pg and its pool give these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Query read timeout|Client has encountered a connection error)/;

/** True when the same request may succeed later. */
export const isOutage = (error: Error): boolean =>
  OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test(error.message);

export const isDuplicateKey = (error: unknown): boolean =>
  ["23505", "SQLITE_CONSTRAINT_PRIMARYKEY", "SQLITE_CONSTRAINT_UNIQUE"].includes(codeOf(error));

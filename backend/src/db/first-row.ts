import type { RawBuilder } from "kysely";
import type { Db } from "./tables";

/** For the lookups that nearly every request makes. They are plain SQL, which is far cheaper to build. */
export const firstRow = async <Row>(db: Db, query: RawBuilder<Row>): Promise<Row | undefined> =>
  (await query.execute(db)).rows[0];

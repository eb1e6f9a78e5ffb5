/**
 * A patient's copy as stored text. Field names and repeated values are written once a collection,
 * which more than halves years of results.
 */
import { COLLECTIONS, type Collection } from "@focus/core";
import type { PatientCopy } from "./patient-copy";

type Row = Record<string, unknown>;

interface Table {
  fields: string[];
  values: unknown[];
  /** Row after row, an index into `values` for each field. */
  cells: number[];
}

/** A tick then rewrites the completions' text, and reuses that of the history. */
const packed = new WeakMap<Row[], string>();

function packTable(rows: Row[]): string {
  const known = packed.get(rows);
  if (known) return known;
  const fields = Object.keys(rows[0] ?? {});
  const indexes = new Map<unknown, number>();
  const cells: number[] = [];
  for (const row of rows) {
    for (const field of fields) {
      const index = indexes.get(row[field]) ?? indexes.size;
      indexes.set(row[field], index);
      cells.push(index);
    }
  }
  const text = JSON.stringify({ fields, values: [...indexes.keys()], cells } satisfies Table);
  packed.set(rows, text);
  return text;
}

function unpackTable({ fields, values, cells }: Table): Row[] {
  const rows: Row[] = [];
  for (let at = 0; at < cells.length;) {
    const row: Row = {};
    for (const field of fields) row[field] = values[cells[at++] as number];
    rows.push(row);
  }
  return rows;
}

export function packCopy(copy: PatientCopy): string {
  const tables = COLLECTIONS.map((name) => `"${name}":${packTable(copy[name])}`);
  return `{"patient":${JSON.stringify(copy.patient)},"cursor":${JSON.stringify(copy.cursor)},${tables.join()}}`;
}

export function unpackCopy(text: string): PatientCopy {
  const stored = JSON.parse(text) as Record<Collection, Table>;
  const tables = COLLECTIONS.map((name) => [name, unpackTable(stored[name])]);
  return { ...stored, ...Object.fromEntries(tables) } as PatientCopy;
}

/** Who may read and change what. Every route and sync go through this file. */
import { seesAllResults, type Collection, type MembershipPatch, type Patient } from "@focus/core";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { AnyRow } from "../db/bulk";
import type { Audience, MarkerRow, Member, PatientRow, Rows } from "../db/tables";
import { ApiError } from "../errors";

type Who = "member" | "owner" | "author" | "authorOrOwner";
export type Action = "create" | "update" | "delete";

interface Policy extends Partial<Record<Action, Who>> {
  read: Audience;
  /** The column that names whose record it is. They always read it. */
  author?: string;
}

/** An action that is not listed is open to nobody. */
const POLICIES: Record<Collection, Policy> = {
  memberships: { read: "team", author: "userId", update: "authorOrOwner", delete: "authorOrOwner" },
  invites: { read: "owners", create: "owner", update: "owner", delete: "owner" },
  tasks: { read: "team", create: "owner", update: "owner", delete: "owner" },
  completions: { read: "team", create: "member", delete: "member" },
  rewards: { read: "team", create: "owner", update: "owner", delete: "owner" },
  redemptions: {
    read: "team",
    author: "requestedBy",
    create: "member",
    update: "owner",
    delete: "authorOrOwner",
  },
  schedules: { read: "results", author: "respondentId" },
  responses: {
    read: "results",
    author: "respondentId",
    create: "member",
    update: "author",
    delete: "authorOrOwner",
  },
  programmes: { read: "results", author: "respondentId", create: "owner", update: "owner", delete: "owner" },
  prompts: { read: "results", author: "respondentId" },
  answers: {
    read: "results",
    author: "respondentId",
    create: "member",
    update: "author",
    delete: "authorOrOwner",
  },
  notes: { read: "results", author: "authorId", create: "member", update: "author", delete: "authorOrOwner" },
};

const forbidden = (reason: string): ApiError => new ApiError("forbidden", reason);

const isOwner = (member: Member): boolean => member.role === "owner";

export function requireOwner(member: Member): void {
  if (!isOwner(member)) throw forbidden("Only an owner can do this");
}

function authorOf(collection: Collection, row: object): string | null {
  const { author } = POLICIES[collection];
  return author ? String((row as AnyRow)[author]) : null;
}

/** Any owner acts for the child. A record without an author is the whole team's. */
export function actsAsAuthor(member: Member, collection: Collection, row: object): boolean {
  if ("byChild" in row && row.byChild) return isOwner(member);
  return [null, member.userId].includes(authorOf(collection, row));
}

/** A programme is started by an owner in someone's name, so it is the owners' to repeat. */
export const mayRepeatCreate = (member: Member, collection: Collection, row: object): boolean =>
  POLICIES[collection].create === "owner" || actsAsAuthor(member, collection, row);

/** The check that needs no record. */
export function requireRole(member: Member, collection: Collection, action: Action | "read"): void {
  const who = POLICIES[collection][action];
  if (who === undefined) throw forbidden("Nobody can do this");
  if (who === "owner" || who === "owners") requireOwner(member);
}

/** The check on the record itself. */
export function requireRight(member: Member, collection: Collection, action: Action, row: object): void {
  const who = POLICIES[collection][action];
  if (who === "author" || (who === "authorOrOwner" && !isOwner(member)))
    requireAuthor(member, collection, row);
}

export function requireAuthor(member: Member, collection: Collection, row: object): void {
  if (!actsAsAuthor(member, collection, row)) throw forbidden("This belongs to another member");
}

/** Members choose their own setting and whether they answer weekly. The rest is for owners. */
export function requireMembershipRight(member: Member, patch: MembershipPatch): void {
  const reserved = ["role", "canViewResults", "isPatient"] as const;
  if (reserved.some((key) => patch[key] !== undefined && patch[key] !== member[key])) requireOwner(member);
}

const audiencesOf = (member: Member): Audience[] =>
  isOwner(member) ? ["team", "results", "owners"] : seesAllResults(member) ? ["team", "results"] : ["team"];

const eb = expressionBuilder<Record<string, AnyRow>, string>();

/** The condition that leaves only the rows which the member may read. */
export function readableRows(member: Member, collection: Collection): Expression<SqlBool> {
  const { read, author } = POLICIES[collection];
  const ofPatient = eb("patientId", "=", member.patientId);
  const inAudience = audiencesOf(member).includes(read);
  if (inAudience && (collection !== "notes" || isOwner(member))) return ofPatient;
  const own = author ? [eb(author, "=", member.userId)] : [];
  return ofPatient.and(eb.or(inAudience ? [...own, eb("shared", "=", true)] : own));
}

/** Who could read a row, to be kept on the marker of its deletion. */
export const readersOf = (collection: Collection, row: object): Pick<MarkerRow, "audience" | "authorId"> => ({
  audience: "shared" in row && !row.shared ? "owners" : POLICIES[collection].read,
  authorId: authorOf(collection, row),
});

export function readsMarker(member: Member, { audience, authorId }: MarkerRow): boolean {
  const isAuthor = authorId === member.userId;
  if (audience === "withdrawn") return member.canViewResults && !isOwner(member) && !isAuthor;
  return isAuthor || audiencesOf(member).includes(audience);
}

export const patientFor = (member: Pick<Member, "role">, patient: PatientRow): Patient =>
  member.role === "owner" ? patient : { ...patient, childPinHash: null };

/** A field that only owners and the record's author receive. */
export const privateField = <C extends Collection, K extends keyof Rows[C]>(
  member: Member,
  collection: C,
  row: Rows[C],
  key: K,
): Rows[C][K] | null => (isOwner(member) || authorOf(collection, row) === member.userId ? row[key] : null);

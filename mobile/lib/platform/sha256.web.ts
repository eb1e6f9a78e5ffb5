import { sha256 as digest } from "@noble/hashes/sha256";
import { bytesToHex } from "@noble/hashes/utils";

/** A browser's own digest is missing on plain http, as on a home network. */
export const sha256 = async (text: string): Promise<string> => bytesToHex(digest(text));

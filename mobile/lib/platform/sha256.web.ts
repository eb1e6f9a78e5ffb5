import { sha256 as digest } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** A browser's own digest is missing on plain http, as on a home network. */
export const sha256 = async (text: string): Promise<string> => bytesToHex(digest(utf8ToBytes(text)));

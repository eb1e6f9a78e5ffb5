import * as z from "zod";

export const id = z.uuid().toLowerCase();
export const date = z.iso.date().refine((value) => value >= "1900" && value < "2200", "Year is out of range");
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected a time as HH:mm");

/** An instant as the server writes it: UTC with milliseconds, so that text order is time order. */
export const instant = z.string();

/** An instant as a client may write it, with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => value >= "2000" && value < "2200", { error: "Year is out of range", abort: true })
  .overwrite((value) => new Date(value).toISOString());

/** Control characters other than tab and line breaks, and halves of surrogate pairs. */
const UNSTORABLE = /[^\t\n\r\u0020-\u007e\u0080-\ud7ff\ue000-\u{10ffff}]/u;

/** What a person typed: trimmed, otherwise kept as it is. An emoji counts as one character. */
export const text = (maximum: number, minimum = 1): z.ZodString =>
  z
    .string()
    .trim()
    .min(minimum, "Must not be empty")
    .check((context) => {
      const input = context.value;
      if (input.length > maximum && [...input].length > maximum) {
        const message = `Must be at most ${maximum} characters`;
        context.issues.push({ code: "too_big", origin: "string", maximum, input, message });
      } else if (UNSTORABLE.test(input)) {
        context.issues.push({ code: "custom", input, message: "Contains an unprintable character" });
      }
    });

/** An invite or e-mail code, in either case and with any spaces or dashes. */
export const typedCode = (length: number): z.ZodString =>
  z
    .string()
    .overwrite((value) => value.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${length}}$`), `Expected ${length} letters and digits`);

/** An Ionicons name, such as `star`. */
export const icon = z.string().regex(/^[a-z0-9-]{1,40}$/, "Expected an icon name such as star");

export const SETTINGS = ["home", "school", "clinic", "other"] as const;
export const setting = z.enum(SETTINGS);
export type Setting = z.infer<typeof setting>;

export const LANGUAGES = ["en", "tr"] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;

/** The server checks that the zone exists. */
export const timeZone = z.string().regex(/^[\w+/:-]{1,64}$/, "Expected a time zone such as Europe/Istanbul");

/** On a create: the id made on the device, so that a repeat is a no-op. */
export const ownId = { id: id.optional() };

/** On an update: when the edit was made. The latest edit wins. */
export const editTime = { editedAt: instantInput.optional() };

export const patientRecord = { id: z.string(), patientId: z.string() };

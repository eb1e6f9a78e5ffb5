/** Zones with clock changes at 02:00, at midnight and by half an hour, with odd offsets, and at both ends of the day. */
export const ZONES = [
  "America/New_York",
  "Europe/London",
  "America/Santiago",
  "America/St_Johns",
  "Asia/Kolkata",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

const formats = new Map();

/** What a clock in the zone shows, worked out without the server's library. */
export function clockIn(timeZone, instant) {
  if (!formats.has(timeZone)) {
    formats.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }),
    );
  }
  const [date, time] = formats.get(timeZone).format(new Date(instant)).split(" ");
  return { date, time };
}

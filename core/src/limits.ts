/** Every stated limit that the app and the server share. Text lengths count code points. */
export const LIMITS = {
  name: 60,
  title: 40,
  note: 500,
  promptNote: 200,
  passwordMin: 8,
  passwordMax: 200,
  activeTasks: 6,
  taskPoints: 10,
  rewardCost: 500,
  inviteDays: 7,
  inviteCode: 8,
  mailCode: 8,
  mailCodeMinutes: 15,
  pinDigits: 4,
  pinTries: 5,
  pinLockMinutes: 5,
  childAge: 12,
  adultAge: 18,
} as const;

/** How much of the fast-growing history a device holds. Older records are read from the server. */
export const DEVICE_HISTORY = {
  completionDays: 14,
  notes: 50,
  decidedRedemptions: 20,
  /** Prompts and answers of programmes that start within this many days before today, or later. */
  samplingDays: 35,
} as const;

/** Without 0, O, 1, I and L, which people mistake for one another. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export type ItemWording = readonly [
  /** Two or three words, for lists. */
  label: string,
  /** For the patient. */
  self: string,
  /** For anyone else. `{name}` stands for the patient's name. */
  observer: string,
  example: string,
];

export interface Wording {
  /** Stored on each response. Change it whenever an item's meaning could have changed. */
  id: string;
  /** The answer words, from 0. */
  answers: readonly string[];
  items: readonly ItemWording[];
}

import type { Wording } from "./types";

export const asrsEn: Wording = {
  id: "asrs-own-en-1",
  answers: ["Never", "Rarely", "Sometimes", "Often", "Very often"],
  items: [
    [
      "Finishing off",
      "You left the last small steps of a job undone.",
      "{name} left the last small steps of a job undone.",
      "The form is filled in but never sent.",
    ],
    [
      "Getting organised",
      "You struggled to sort a job into steps.",
      "{name} struggled to sort a job into steps.",
      "Facing a pile of paperwork with no idea what comes first.",
    ],
    [
      "Remembering plans",
      "Something that you had agreed to slipped your mind.",
      "Something that {name} had agreed to slipped their mind.",
      "A missed meeting, or a call that was never returned.",
    ],
    [
      "Getting started",
      "You put off work that takes real concentration.",
      "{name} put off work that takes real concentration.",
      "Tidying the desk in place of opening the report.",
    ],
    [
      "Fidgeting",
      "You could not keep still through a long spell of sitting.",
      "{name} could not keep still through a long spell of sitting.",
      "A bouncing knee, or a pen clicked all through a meeting.",
    ],
    [
      "Always busy",
      "You felt pushed to keep busy, with no off switch.",
      "{name} seemed pushed to keep busy, with no off switch.",
      "Starting another job when the plan was to stop.",
    ],
    [
      "Small slips",
      "Small errors crept into your dull or demanding work.",
      "Small errors crept into {name}'s dull or demanding work.",
      "A wrong date, or a missing attachment.",
    ],
    [
      "Staying focused",
      "Your mind wandered during routine work.",
      "{name}'s mind seemed to wander during routine work.",
      "Reading the same line three times.",
    ],
    [
      "Listening",
      "You lost the thread while someone was talking to you.",
      "{name} lost the thread while someone was talking to them.",
      "Nodding along, then having to ask what was said.",
    ],
    [
      "Losing things",
      "You had to hunt for things that you had put down.",
      "{name} had to hunt for things that they had put down.",
      "Searching for keys or a phone on the way out.",
    ],
    [
      "Getting distracted",
      "Sounds or movement nearby pulled you off track.",
      "Sounds or movement nearby pulled {name} off track.",
      "Following the talk at the next table in place of the task.",
    ],
    [
      "Staying seated",
      "You got up when it was time to stay sitting.",
      "{name} got up when it was time to stay sitting.",
      "Finding a reason to step out of a meeting or a meal.",
    ],
    [
      "Restlessness",
      "You felt unsettled and itching to move.",
      "{name} seemed unsettled and itching to move.",
      "Pacing about with nowhere to go.",
    ],
    [
      "Winding down",
      "You could not switch off in your free time.",
      "{name} could not switch off in their free time.",
      "A free evening that never turns into rest.",
    ],
    [
      "Talking a lot",
      "You talked for longer than the moment called for.",
      "{name} talked for longer than the moment called for.",
      "A quick hello that becomes a long story.",
    ],
    [
      "Jumping ahead",
      "You jumped in with the end of someone else's thought.",
      "{name} jumped in with the end of someone else's thought.",
      "Supplying the last words while a friend is still speaking.",
    ],
    [
      "Waiting",
      "Waiting until it was your go was hard.",
      "Waiting until it was their go was hard for {name}.",
      "Giving up on a queue, or bristling in slow traffic.",
    ],
    [
      "Cutting in",
      "You broke in on someone who was in the middle of something.",
      "{name} broke in on someone who was in the middle of something.",
      "Asking a question while a colleague is on the phone.",
    ],
  ],
};

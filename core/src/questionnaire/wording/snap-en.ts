import type { Wording } from "./types";

export const snapEn: Wording = {
  id: "snap-own-en-1",
  answers: ["Not at all", "Just a little", "Quite a bit", "Very much"],
  items: [
    [
      "Small slips",
      "Small slips got into work that you knew how to do.",
      "Small slips got into work that {name} knew how to do.",
      "Skipping a question, or adding where the sum said subtract.",
    ],
    [
      "Staying focused",
      "You drifted off partway through a task or game.",
      "{name} drifted off partway through a task or game.",
      "Losing the thread a few minutes into reading or a board game.",
    ],
    [
      "Listening",
      "You missed what someone was saying straight to you.",
      "{name} missed what someone was saying straight to them.",
      "Needing to hear it again, even face to face.",
    ],
    [
      "Following through",
      "You started what was asked but left it half done.",
      "{name} started what was asked but left it half done.",
      "Going to get dressed and stopping at one sock.",
    ],
    [
      "Getting organised",
      "You found it hard to get things and steps in order.",
      "{name} found it hard to get things and steps in order.",
      "Not knowing where to begin with packing a school bag.",
    ],
    [
      "Effortful work",
      "You put off things that take a lot of thinking.",
      "{name} put off things that take a lot of thinking.",
      "Finding something else to do when homework comes out.",
    ],
    [
      "Losing things",
      "Things that you needed went missing.",
      "Things that {name} needed went missing.",
      "A jacket left behind, or a worksheet that can't be found.",
    ],
    [
      "Getting distracted",
      "Things going on nearby pulled your attention away.",
      "Things going on nearby pulled {name}'s attention away.",
      "Looking up at every sound from the corridor.",
    ],
    [
      "Forgetting",
      "Everyday routines slipped your mind.",
      "Everyday routines slipped {name}'s mind.",
      "Needing a reminder to brush teeth or hand in a note.",
    ],
    [
      "Fidgeting",
      "You found it hard to keep your body still while sitting.",
      "{name} found it hard to keep their body still while sitting.",
      "Tapping, wriggling or rocking the chair.",
    ],
    [
      "Staying seated",
      "You got up when it was time to stay sitting.",
      "{name} got up when it was time to stay sitting.",
      "Wandering off in the middle of a meal or a lesson.",
    ],
    [
      "Running or climbing",
      "You dashed about or clambered up things in the wrong place for it.",
      "{name} dashed about or clambered up things in the wrong place for it.",
      "Racing round a shop or, for a teenager, pacing a waiting room.",
    ],
    [
      "Playing quietly",
      "Your free time got loud when it needed to be calm.",
      "{name}'s free time got loud when it needed to be calm.",
      "A quiet game that soon turns into shouting or banging.",
    ],
    [
      "Slowing down",
      "You kept going and going, and could not slow down.",
      "{name} kept going and going, and could not slow down.",
      "Still at full speed when everyone else is resting.",
    ],
    [
      "Talking a lot",
      "You found it hard to stop talking.",
      "{name} found it hard to stop talking.",
      "Chatting on through quiet work or a film.",
    ],
    [
      "Answering early",
      "You answered before you had heard the whole question.",
      "{name} answered before hearing the whole question.",
      "Calling out while the teacher is still asking.",
    ],
    [
      "Taking turns",
      "Waiting for your go was hard.",
      "Waiting for their go was hard for {name}.",
      "Moving ahead in a queue, or taking the dice early.",
    ],
    [
      "Cutting in",
      "You broke into what other people were saying or doing.",
      "{name} broke into what other people were saying or doing.",
      "Talking over a phone call, or taking over someone's game.",
    ],
  ],
};

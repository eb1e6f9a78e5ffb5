import { ACTIVITIES, type Activity, type Rating } from "@focus/core";
import type { TFunction } from "i18next";
import type { Option } from "@/components/ui/choices";
import { Glyph } from "@/components/ui/glyph";
import { Text } from "@/components/ui/text";

/** The selector asks for the colour picture, where a text font also has the face. */
export const MOOD_FACES = ["😢", "🙁", "😐", "🙂", "😄"].map((face) => `${face}\ufe0f`);

/** A child who barely reads rates by pictures: from cloudy to clear, and from a tortoise to a rocket. */
const CHILD_PICTURES: Record<Rating, readonly string[]> = {
  mood: MOOD_FACES,
  focus: ["☁️", "🌥️", "⛅", "🌤️", "☀️"],
  restlessness: ["🐢", "🐈", "🐕", "🐇", "🚀"],
};

const ACTIVITY_ICONS: Record<Activity, string> = {
  school: "school",
  work: "briefcase",
  homework: "book",
  play: "extension-puzzle",
  screen: "tv",
  eating: "restaurant",
  exercise: "football",
  people: "people",
  chores: "home",
  travel: "car",
  rest: "bed",
  other: "ellipsis-horizontal",
};

const NOT_FOR_CHILDREN: readonly Activity[] = ["work", "chores", "people"];
const LEVELS = [1, 2, 3, 4, 5] as const;

export const activityOptions = (t: TFunction, child: boolean): Option<string>[] =>
  ACTIVITIES.filter((value) => !child || !NOT_FOR_CHILDREN.includes(value)).map((value) => ({
    value,
    label: t(`activity.${value}`),
    picture: child ? <Glyph name={ACTIVITY_ICONS[value]} size={40} /> : undefined,
  }));

export const ratingOptions = (t: TFunction, rating: Rating, child: boolean): Option<number>[] =>
  LEVELS.map((value) => {
    const picture = child || rating === "mood" ? CHILD_PICTURES[rating][value - 1] : undefined;
    return {
      value,
      label: rating === "mood" ? t(`mood.${value}`) : String(value),
      picture: picture && (
        <Text allowFontScaling={false} style={{ fontSize: child ? 32 : 26, lineHeight: child ? 42 : 34 }}>
          {picture}
        </Text>
      ),
    };
  });

/** An activity that came through the API may be any text. */
export function activityText(t: TFunction, activity: string): string {
  const known = ACTIVITIES.find((each) => each === activity);
  return known ? t(`activity.${known}`) : activity;
}

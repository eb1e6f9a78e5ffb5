import { itemText, WORDINGS } from "@focus/core";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { QuestionnaireScreen } from "@/components/questionnaire/questionnaire-screen";
import { en } from "@/lib/language/en";
import { openPatient, press, wait } from "./harness";

const wording = WORDINGS.SNAP.en;
const submitted = jest.fn();

const choose = (answer: number) => press("radio", wording.answers[answer]);
const expectItem = (number: number) =>
  expect(screen.getByText(itemText(wording, number - 1, "Sam").text)).toBeOnTheScreen();

/** Lets the page turn, then lets the new page take presses. */
async function settle() {
  await wait(400);
  await wait(400);
}

async function open({ draft = false, screenReader = false, autoAdvance = true } = {}) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(screenReader);
  const app = await openPatient({ draft });
  await app.device.prefer({ autoAdvance });
  await app.show(<QuestionnaireScreen resume onSubmitted={submitted} />);
  if (!draft) await press("button", en.questionnaire.start);
  await settle();
  return { ...app, saved: () => Object.values(app.account.store.getState().drafts)[0]?.answers };
}

test("one tap saves the answer and opens the next item", async () => {
  const { saved } = await open();
  expectItem(1);
  expect(screen.getByRole("button", { name: en.questionnaire.next })).toBeDisabled();
  await choose(2);
  await settle();
  expectItem(2);
  expect(saved()).toEqual([2]);
});

test.each([100, 350])("a double tap %i ms apart answers one item", async (gap) => {
  const { saved } = await open();
  await choose(2);
  await wait(gap);
  await choose(2);
  await settle();
  expectItem(2);
  expect(saved()).toEqual([2]);
});

test.each([{ screenReader: true }, { autoAdvance: false }])(
  "with %j the page stays until Next",
  async (options) => {
    await open(options);
    await choose(3);
    await settle();
    expectItem(1);
    expect(screen.getByRole("radio", { name: wording.answers[3] })).toBeChecked();
    await press("button", en.questionnaire.next);
    expectItem(2);
  },
);

test("going back shows the earlier answer, and changing it stays on the page", async () => {
  const { saved } = await open();
  await choose(2);
  await settle();
  await press("button", en.questionnaire.back);
  await settle();
  expect(screen.getByRole("radio", { name: wording.answers[2] })).toBeChecked();
  await choose(0);
  await settle();
  expectItem(1);
  expect(saved()).toEqual([0]);
});

test("a draft of 11 answers continues at item 12, and submitting it offline opens its result", async () => {
  const { saved, view } = await open({ draft: true });
  for (let number = 12; number <= 18; number++) {
    expectItem(number);
    await choose(3);
    await settle();
  }
  // Queries also find what is drawn out of sight; the rendered tree holds only what shows.
  const shown = () => JSON.stringify(screen.toJSON());
  expect(shown()).not.toContain(en.result.caution);
  await press("button", en.questionnaire.submit);
  expect(shown()).toContain(en.result.caution);

  const { responses } = view();
  expect(responses).toHaveLength(2);
  expect(responses[1]!.answers).toEqual([...Array(11).fill(1), ...Array(7).fill(3)]);
  expect(submitted.mock.calls).toEqual([[responses[1]!.id]]);
  expect(saved()).toBeUndefined();
});

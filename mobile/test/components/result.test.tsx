import { ITEM_COUNT, SUBSCALES, WORDINGS } from "@focus/core";
import { screen, within } from "@testing-library/react-native";
import { ResultScreen } from "@/components/result/result-screen";
import { en } from "@/lib/language/en";
import { openPatient } from "./harness";

const tiles = () => SUBSCALES.map((subscale) => within(screen.getByLabelText(en.subscale[subscale])));

test("a first SNAP of all 2 shows both scores as 2.0 and high, with no change", async () => {
  const { show, view } = await openPatient();
  await show(<ResultScreen responseId={view().responses[0]!.id} />);
  for (const tile of tiles()) {
    expect(tile.getByText("2.0")).toBeOnTheScreen();
    expect(tile.getByText(en.band.high)).toBeOnTheScreen();
  }
  expect(screen.getByText(en.result.noEarlier)).toBeOnTheScreen();
});

test("a second SNAP of all 1 shows a change of −1.0 before it is sent", async () => {
  const { show, view, account } = await openPatient();
  const draft = { ...account.questionnaires.begin(view(), "home"), answers: Array(ITEM_COUNT).fill(1) };
  await account.questionnaires.submit(draft, WORDINGS.SNAP.en.id);
  await show(<ResultScreen responseId={draft.id} />);
  for (const tile of tiles()) {
    expect(tile.getByText("1.0")).toBeOnTheScreen();
    expect(tile.getByText("−1.0")).toBeOnTheScreen();
  }
});

test("a result that the device does not hold says so once the patients are loaded", async () => {
  const { show, account } = await openPatient();
  account.store.update({ listed: true });
  await show(<ResultScreen responseId="gone" />);
  expect(screen.getByText(en.result.missing)).toBeOnTheScreen();
});

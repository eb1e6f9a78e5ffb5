import { WORDINGS } from "@focus/core";
import { seedHistory } from "../backend/test/seed";
import { en } from "../mobile/lib/language/en";
import { tr } from "../mobile/lib/language/tr";
import { expectNothingClipped } from "./layout";
import { button, expect, field, PASSWORD, radio, tab, test, text, tile } from "./support";

const NAME = "Muhammed Abdurrahman Karaosmanoğlu-Şahin";
const CATALOGUES = { en, tr };

// The questionnaire that each case answers adds one result.
const CASES = [
  { language: "tr", instrument: "SNAP", weeks: 0, respondents: 1, textSize: 200, scheme: "light" },
  { language: "tr", instrument: "ASRS", weeks: 1, respondents: 2, textSize: 200, scheme: "dark" },
  { language: "en", instrument: "SNAP", weeks: 260, respondents: 5, textSize: 200, scheme: "dark" },
  { language: "tr", instrument: "SNAP", weeks: 260, respondents: 5, textSize: 100, scheme: "light" },
  { language: "en", instrument: "ASRS", weeks: 1, respondents: 1, textSize: 100, scheme: "dark" },
] as const;

for (const { language, textSize, scheme, ...history } of CASES) {
  const title = `${history.instrument} after ${history.weeks} weeks, ${language}, ${textSize}% text`;
  test.describe(() => {
    test.use({ locale: language, viewport: { width: 320, height: 568 }, colorScheme: scheme });

    test(`nothing is clipped at 320 px: ${title}`, async ({ page, context, server }) => {
      const words = CATALOGUES[language];
      const check = (screen) => expectNothingClipped(page, screen);
      const browser = await context.newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: (16 * textSize) / 100 } });
      await seedHistory(server, { email: "ana@example.org", password: PASSWORD, name: NAME, ...history });
      await page.goto(server.url);
      await field(page, words.field.email).fill("ana@example.org");
      await page.getByLabel(words.field.password, { exact: true }).fill(PASSWORD);
      await page.keyboard.press("Enter");
      await expect(text(page, NAME)).toBeVisible();
      await check("patients");
      await text(page, NAME).click();
      await check("today");
      await tab(page, words.tabs.assessments).click();
      await check("assessments before");
      await button(page, words.window.answerNow).click();
      await check("start");
      await button(page, words.questionnaire.start).click();

      const { answers } = WORDINGS[history.instrument][language];
      const places = new Set();
      for (let item = 1; item <= 18; item++) {
        await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", String(item - 1));
        await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
        await expect(radio(page, answers[0])).toBeEnabled();
        if (item % 6 === 4) await check(`item ${item}`);
        if (textSize === 100) await expect(radio(page, answers.at(-1))).toBeInViewport({ ratio: 0.5 });
        places.add(Math.round((await radio(page, answers[0]).boundingBox()).y));
        await radio(page, answers[item % answers.length]).click();
      }
      expect.soft([...places], "the answers stay in one place").toHaveLength(1);
      await expect(button(page, words.questionnaire.submit)).toBeEnabled();
      await check("review");
      await button(page, words.questionnaire.submit).click();
      await expect(tile(page, words.subscale.inattention)).toBeVisible();
      await expect(button(page, words.common.done)).toBeVisible();
      await check("result");
      await button(page, words.about.title).click();
      await check("about");
      await button(page, words.common.close).click();
      await button(page, words.common.done).click();
      await expect(page.getByTestId("trend-plot")).toBeVisible();
      await radio(page, words.assessments.all).click();
      await check("assessments after");
    });
  });
}

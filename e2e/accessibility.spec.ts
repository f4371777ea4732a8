import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
import { listScreenSteps } from "./support/screenSteps";

test.describe.configure({ timeout: 480_000 });

async function expectNoProblemsOnAnyScreen(app, page, listProblems) {
  for (const [screenName, steps] of listScreenSteps(app, page)) {
    for (const runStep of steps) await runStep();
    expect.soft(await listProblems(), screenName).toEqual([]);
  }
}

for (const colorScheme of ["light", "dark"]) {
  test(`no screen has axe violations in ${colorScheme} mode`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await expectNoProblemsOnAnyScreen(app, page, async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    });
  });
}

/** Runs in the browser. Returns text that overflows its parent or cannot be scrolled into view. */
function listClippedText() {
  const hasScrollingAncestor = (element, property) =>
    element !== null &&
    (getComputedStyle(element)[property] === "auto" ||
      hasScrollingAncestor(element.parentElement, property));

  function isClipped(element) {
    const box = element.getBoundingClientRect();
    const parentBox = element.parentElement.getBoundingClientRect();
    const overflowsParent =
      box.left < parentBox.left - 1 ||
      box.right > parentBox.right + 1 ||
      box.bottom > parentBox.bottom + 1;
    const isPastRightEdge =
      box.right > innerWidth + 1 && !hasScrollingAncestor(element, "overflowX");
    const isPastBottomEdge =
      box.bottom > innerHeight + 1 && !hasScrollingAncestor(element, "overflowY");
    return (
      overflowsParent ||
      isPastRightEdge ||
      isPastBottomEdge ||
      element.scrollWidth > element.clientWidth + 1
    );
  }

  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && isClipped(element),
    )
    .map((element) => element.textContent);
}

for (const { width, height, fontSize } of [
  { width: 320, height: 568, fontSize: 16 },
  { width: 320, height: 568, fontSize: 32 },
  { width: 820, height: 1180, fontSize: 16 },
]) {
  test(`no text is clipped at ${width} px with a ${fontSize} px base font`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    const devTools = await context.newCDPSession(page);
    await devTools.send("Page.enable");
    await devTools.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    await expectNoProblemsOnAnyScreen(app, page, () => page.evaluate(listClippedText));
    await expect(app.getButton("Try again").getByText("Try again")).toHaveCSS(
      "font-size",
      `${fontSize}px`,
    );
  });
}

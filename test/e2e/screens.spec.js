import { expect } from "@playwright/test";
import axe from "axe-core";
import { test } from "./brewer.js";
import { TOURS } from "./tours.js";

const WINDOWS = [
  [320, 568],
  [360, 640],
  [390, 844],
  [1280, 800],
  [360, 340],
];
const AXE_AT_HEIGHT = 640;

// Runs in the page.
function layoutFaults() {
  const faults = [];
  function isClipped(node) {
    const content = document.createRange();
    content.selectNodeContents(node);
    const overflow =
      content.getBoundingClientRect().width -
      node.getBoundingClientRect().width;
    return (
      node.scrollWidth > node.clientWidth + 1 ||
      (getComputedStyle(node).textOverflow === "ellipsis" && overflow > 0.05)
    );
  }
  const scrollsSideways = (node) =>
    node !== null &&
    (getComputedStyle(node).overflowX === "auto" ||
      scrollsSideways(node.parentElement));

  for (const node of document.querySelectorAll(
    "[dir=auto], input, button, [role=tab], [role=radio], [role=checkbox]",
  )) {
    if (
      !node.checkVisibility({ visibilityProperty: true }) ||
      node.closest("[aria-hidden=true]")
    )
      continue;
    const { left, right, width, height } = node.getBoundingClientRect();
    const name = node.ariaLabel ?? node.textContent;
    const isControl = node.matches(
      "input, button, [role=tab], [role=radio], [role=checkbox]",
    );
    const isFigure = node.dataset.testid !== undefined;

    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node))
      faults.push(`off screen: ${name}`);
    if (isFigure && isClipped(node)) faults.push(`clipped: ${name}`);
    if (isControl && Math.min(width, height) < 43.5)
      faults.push(`too small: ${name}`);
    if (/NaN|Infinity|undefined|null/.test(name))
      faults.push(`not for a brewer: ${name}`);
  }
  return faults;
}

async function seriousAxeFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [width, height] of WINDOWS) {
  test.describe(`${width}x${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName}: nothing is clipped, too small or inaccessible`, async ({
        brewer,
        page,
      }) => {
        let stops = 0;
        await tour(brewer, async (stop) => {
          stops += 1;
          // Lets fades and markers come to rest.
          await page.waitForTimeout(400);
          const number = String(stops).padStart(2, "0");
          await page.screenshot({
            path: `test-results/screens/${width}x${height}/${tourName}-${number} ${stop}.png`,
          });
          expect.soft(await page.evaluate(layoutFaults), stop).toEqual([]);
          if (height === AXE_AT_HEIGHT)
            expect.soft(await seriousAxeFaults(page), stop).toEqual([]);
        });
      });
    }
  });
}

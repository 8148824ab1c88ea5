import { expect } from "@playwright/test";
import { B } from "../fixtures/recipes.js";
import { test } from "./brewer.js";

test("typing after a mouse click replaces the field's value", async ({
  brewer,
  page,
}) => {
  await brewer.edit(B);
  const amountField = brewer.field("Quilos de Pilsen");

  await amountField.click();
  await page.keyboard.type("13,2");

  await expect(amountField).toHaveValue("13,2");
});

test("a key typed immediately after focus is not overwritten", async ({
  brewer,
  page,
}) => {
  await page.clock.install({ time: "2027-01-01T08:00" });
  await brewer.edit(B);
  const amountField = brewer.field("Quilos de Pilsen");

  // Timers scheduled on focus fire between the first and the second key.
  await page.clock.pauseAt("2027-01-01T09:00");
  await amountField.tap();
  await page.keyboard.type("1");
  await page.clock.runFor(100);
  await page.keyboard.type("3,2");

  await expect(amountField).toHaveValue("13,2");
});

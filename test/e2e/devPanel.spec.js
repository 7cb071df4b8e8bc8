import { clickButton, expect, test } from "./support/appPage";

test("the dev panel loads samples and jumps to their next sunrise", async ({ page }) => {
    await page.clock.install({ time: new Date("2027-01-11T14:00+01:00") });
    await page.goto("/");
    await clickButton(page, "Dev panel");
    await clickButton(page, "Replace data with samples");
    await page.getByRole("button", { name: /^Next alarm/ }).waitFor();
    await clickButton(page, "Allow");

    await clickButton(page, "Dev panel");
    await clickButton(page, "Jump to next alarm event");

    await expect(page.getByText("Rings at 07:00")).toBeVisible();
});

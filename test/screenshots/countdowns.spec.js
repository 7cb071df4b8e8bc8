import { clickButton, openApp, test } from "../e2e/support/appPage";
import {
    LONG_TEXT_COUNTDOWNS,
    createCountdownFixtures
} from "../support/countdownFixtures";
import { captureScreen } from "./captureScreen";

const COUNTDOWNS = createCountdownFixtures([
    { title: "Madeira", designId: 206 },
    { title: "Our wedding", target: "2027-06-12", unit: "weeks", designId: 607 },
    {
        title: "Last night shift",
        target: "2027-01-11T21:13",
        unit: "minutes",
        designId: 1102
    },
    { title: "New Year", target: "2027-01-01", designId: 901 }
]);

test("new countdown", async ({ page }) => {
    await openApp(page, { route: "/countdowns" });
    await captureScreen(page, "countdowns-empty");
    await clickButton(page, "Add countdown");
    await captureScreen(page, "countdown-new");
    await clickButton(page, /^Date/);
    await captureScreen(page, "countdown-date");
    await page.getByRole("checkbox", { name: "Monday 11 January 2027" }).click();
    await page.getByRole("switch", { name: "All day" }).click();
    await clickButton(page, /^Time/);
    await captureScreen(page, "countdown-time");
    await clickButton(page, "Done");
    await clickButton(page, "Save");
    await captureScreen(page, "countdown-invalid");
});

test("saved countdowns", async ({ page }) => {
    await openApp(page, {
        route: "/countdowns",
        collections: { countdowns: COUNTDOWNS }
    });
    await captureScreen(page, "countdowns-list");
    await clickButton(page, /^Our wedding/);
    await captureScreen(page, "countdown-edit");
    await clickButton(page, /^Design/);
    await captureScreen(page, "countdown-designs");
});

test("countdowns with long texts", async ({ page }) => {
    await openApp(page, {
        route: "/countdowns",
        collections: { countdowns: LONG_TEXT_COUNTDOWNS }
    });
    await captureScreen(page, "countdowns-long-texts");
});

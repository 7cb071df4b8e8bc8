import { createAlarmFixture } from "../support/fixtures";
import { clickButton, expect, openApp, test } from "./support/appPage";

const WHEEL_ITEM_HEIGHT = 72;

const getWheel = (page, name) => page.getByRole("slider", { name });

test("scrolling the wheels sets the time of a new alarm", async ({ page }) => {
    await openApp(page, { route: "/alarms" });
    await clickButton(page, "Add alarm");

    await getWheel(page, "Hour").hover();
    await page.mouse.wheel(0, -WHEEL_ITEM_HEIGHT);
    await expect(getWheel(page, "Hour")).toHaveAttribute("aria-valuetext", "06");
    await getWheel(page, "Minute").hover();
    await page.mouse.wheel(0, -5 * WHEEL_ITEM_HEIGHT);
    await expect(getWheel(page, "Minute")).toHaveAttribute("aria-valuetext", "55");
    await clickButton(page, "Save");

    await expect(page.getByRole("switch", { name: "Alarm at 06:55" })).toBeChecked();
});

test("a tap on the adjacent value turns the wheel", async ({ page }) => {
    await openApp(page, { route: "/alarms/new" });

    await getWheel(page, "Minute").getByText("01").click();

    await expect(getWheel(page, "Minute")).toHaveAttribute("aria-valuetext", "01");
});

test("a swipe deletes an alarm and Undo restores it", async ({ page }) => {
    await openApp(page, {
        route: "/alarms",
        collections: { alarms: [createAlarmFixture()] }
    });
    const row = page.getByRole("button", { name: /^07:00/ });
    const { x, y, width, height } = await row.boundingBox();

    await page.mouse.move(x + width * 0.7, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 20 });
    await page.mouse.up();
    await expect(page.getByText("No alarms yet")).toBeVisible();

    await clickButton(page, "Undo");
    await expect(row).toBeVisible();
});

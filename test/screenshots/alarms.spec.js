import { clickButton, jumpTo, openApp, test } from "../e2e/support/appPage";
import { createAlarmFixture, createRepeatFixture } from "../support/fixtures";
import { createPlanFixture } from "../support/planFixture";
import { captureScreen } from "./captureScreen";

const time = "2027-01-10T22:47";
const collections = {
    alarms: [
        createAlarmFixture({
            id: "work",
            label: "Work",
            sunriseLeadMin: 15,
            repeat: createRepeatFixture({ weekdays: [1, 2, 3, 4, 5] })
        }),
        createAlarmFixture({
            id: "shift",
            label: "Early shift",
            timeMinutes: 315,
            skipNextDate: "2027-01-11",
            repeat: createRepeatFixture({
                type: "everyNthWeekday",
                weekdays: [1],
                anchorDate: "2027-01-11"
            })
        }),
        createAlarmFixture({
            label: "Weekend",
            timeMinutes: 510,
            adjustPlanId: "plan-1",
            repeat: createRepeatFixture({ weekdays: [6, 7] })
        }),
        createAlarmFixture({
            id: "once",
            label: "Take grandmother to the railway station",
            timeMinutes: 825,
            enabled: false,
            soundId: "deleted-sound",
            repeat: createRepeatFixture({ type: "once", anchorDate: "2027-01-09" })
        })
    ],
    adjustPlans: [
        createPlanFixture({ startDate: "2027-01-16", departureDate: "2027-01-19" })
    ]
};

const clickControl = (page, role, name) => page.getByRole(role, { name }).click();

test("empty alarm list", async ({ page }) => {
    await openApp(page, { route: "/alarms", permissions: { notifications: "denied" } });
    await captureScreen(page, "alarms-empty");
    await clickButton(page, "Add alarm");
    await clickButton(page, "Save");
    await captureScreen(page, "alarms-denied");
});

test("alarm list", async ({ page }) => {
    await openApp(page, { route: "/alarms", time, collections });
    await captureScreen(page, "alarms-list");
    await jumpTo(page, "2027-01-11T07:00");
    await clickButton(page, "Snooze");
    await captureScreen(page, "alarms-snoozed");
});

test("alarm editor", async ({ page }) => {
    await openApp(page, { route: "/alarms/work", time, collections });
    await captureScreen(page, "alarm-editor");
    await clickButton(page, /^Sunrise/);
    await captureScreen(page, "alarm-sunrise");
    await clickButton(page, "Close");
    await clickButton(page, /^Snooze/);
    await captureScreen(page, "alarm-snooze");
    await clickButton(page, "Close");
    await page.getByText("Delete alarm").scrollIntoViewIfNeeded();
    await captureScreen(page, "alarm-editor-end");
    await clickButton(page, /^Preview wake-up/);
    await page.clock.fastForward(5000);
    await captureScreen(page, "alarm-preview");
});

test("repeat rules", async ({ page }) => {
    await openApp(page, { route: "/alarms/new", time });
    await clickControl(page, "radio", "Every few days");
    await captureScreen(page, "alarm-interval");
    await clickControl(page, "radio", "Dates");
    await clickButton(page, "Save");
    await captureScreen(page, "alarm-invalid");
    for (const day of [12, 13, 18, 19])
        await clickControl(page, "checkbox", `${day} January`);
    await page.clock.fastForward(5000);
    await captureScreen(page, "alarm-dates");
    await clickButton(page, "Close");
    await captureScreen(page, "alarm-discard");
});

test("plans", async ({ page }) => {
    await openApp(page, { route: "/alarms/work", time, collections });
    await clickButton(page, /^Jet lag/);
    await captureScreen(page, "alarm-jet-lag-empty");
    await clickButton(page, /^Destination/);
    await page.getByRole("textbox", { name: "City" }).fill("Kolkata");
    await page
        .getByRole("button", { name: /^Kolkata/ })
        .first()
        .click();
    await clickButton(page, /^Departure/);
    await captureScreen(page, "alarm-departure");
    await clickControl(page, "checkbox", "20 January");
    await captureScreen(page, "alarm-jet-lag");
    await clickButton(page, "Use this plan");
    await clickButton(page, /^Clock change/);
    await captureScreen(page, "alarm-clock-change");
});

test("12-hour clock", async ({ page }) => {
    await openApp(page, {
        route: "/alarms",
        time,
        collections: { ...collections, settings: { use24h: false } }
    });
    await captureScreen(page, "alarms-list-12h");
    await clickButton(page, /^5:15 AM/);
    await captureScreen(page, "alarm-editor-12h");
    await clickButton(page, /^Clock change/);
    await captureScreen(page, "alarm-clock-change-12h");
});

import { AxeBuilder } from "@axe-core/playwright";

import storedItems from "../fixtures/storageFormat1.json";
import { expect, jumpTo, openApp, test } from "./support/appPage";

const ROUTES = [
    "/",
    "/alarms",
    "/alarms/new",
    "/alarms/work",
    "/nap",
    "/sleep-timer",
    "/sounds",
    "/breathing",
    "/meditation",
    "/meditation/first-light",
    "/torch",
    "/weather",
    "/good-morning",
    "/countdowns",
    "/countdowns/new",
    "/settings",
    "/settings/readiness",
    "/settings/about",
    "/unknown"
];

const collections = Object.fromEntries(
    Object.entries(storedItems).map(([key, { data }]) => [
        key.replace("slowdawn/", ""),
        data
    ])
);

const findViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page })
        .include("#root")
        .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`)
    );
};

for (const route of ROUTES) {
    test(`${route} has no WCAG violation`, async ({ page }) => {
        await openApp(page, { route, collections });

        await expect.poll(() => findViolations(page)).toEqual([]);
    });
}

test("the ringing screen has no WCAG violation", async ({ page }) => {
    await openApp(page, { collections });
    await jumpTo(page, "2027-01-13T07:00");
    await expect(page.getByRole("button", { name: "Snooze" })).toBeVisible();

    await expect.poll(() => findViolations(page)).toEqual([]);
});

import { test as baseTest, expect } from "@playwright/test";

import { BROWSER_WARNINGS } from "../../../dev/browserWarnings";

export { expect };

const IGNORED_ERRORS = [...BROWSER_WARNINGS, /^Failed to load resource/];

/** Fails each test whose page throws or logs an error. */
export const test = baseTest.extend({
    page: async ({ page }, runTest) => {
        const errors = [];
        page.on("pageerror", (error) => errors.push(error.message));
        page.on("console", (message) => {
            const isIgnored = IGNORED_ERRORS.some((pattern) =>
                pattern.test(message.text())
            );
            if (message.type() === "error" && !isIgnored) errors.push(message.text());
        });
        await runTest(page);
        expect(errors).toEqual([]);
    }
});

const initializePage = ({ collections, permissions }) => {
    for (const [name, data] of Object.entries(collections)) {
        const key = `slowdawn/${name}`;
        if (!localStorage.getItem(key))
            localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }

    globalThis.configureDevServices = (services) => {
        Object.assign(services.permissions.statuses, permissions);
        globalThis.configureTestServices(services);
    };

    // Audio elements are never attached to the document, so they are recorded on play.
    globalThis.audioElements = new Set();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
        globalThis.audioElements.add(this);
        // expo-audio ignores this promise and reports a failure through the error event.
        return play.call(this).catch(() => {});
    };
};

/**
 * Opens `route` at `time`, a wall-clock time in Berlin in winter.
 * `collections` seeds storage. `configureServices(devServices)` runs in the page before loading.
 */
export const openApp = async (
    page,
    {
        route = "/",
        time = "2027-01-11T14:00",
        collections = {},
        permissions = { notifications: "granted" },
        configureServices = () => {}
    } = {}
) => {
    await page.clock.install({ time: new Date(`${time}+01:00`) });
    await page.addInitScript(`globalThis.configureTestServices = ${configureServices}`);
    await page.addInitScript(initializePage, { collections, permissions });
    await page.goto(route);
    await page.addStyleTag({ content: "[data-testid=dev-panel] { display: none }" });
    await page.getByRole("button").first().waitFor();
};

/** Moves the clock forward to `time` and fires each due timer once. */
export const jumpTo = async (page, time) => {
    const now = await page.evaluate(() => Date.now());
    await page.clock.fastForward(Date.parse(`${time}+01:00`) - now);
};

export const clickButton = (page, name) =>
    page.getByRole("button", { name, exact: true }).click();

export const getPlayingAudio = (page) =>
    page.evaluate(() =>
        [...globalThis.audioElements]
            .filter(({ paused }) => !paused)
            .map(({ src, volume, currentTime }) => ({ src, volume, currentTime }))
    );

/** Drags the Dismiss slider's thumb over `fraction` of its travel. */
export const dragDismissSlider = async (page, fraction = 1) => {
    const { x, y, width, height } = await page
        .getByRole("button", { name: "Dismiss" })
        .boundingBox();
    await page.mouse.move(x + height / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + height / 2 + (width - height) * fraction, y + height / 2, {
        steps: 20
    });
    await page.mouse.up();
};

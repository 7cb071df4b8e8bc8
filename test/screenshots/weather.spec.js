import {
    clickButton,
    dragDismissSlider,
    jumpTo,
    openApp,
    test
} from "../e2e/support/appPage";
import { createAlarmFixture } from "../support/fixtures";
import { HAMBURG_SETTINGS } from "../support/weatherFixtures";
import { captureScreen } from "./captureScreen";

const WEATHER_OPTIONS = {
    route: "/weather",
    time: "2027-01-11T08:40",
    collections: { settings: HAMBURG_SETTINGS }
};

const configureService = (page, name, fields) =>
    page.evaluate(
        (options) => {
            Object.assign(globalThis.devServices[options.name], options.fields);
        },
        { name, fields }
    );

test("forecast for each condition, then offline", async ({ page }) => {
    await openApp(page, WEATHER_OPTIONS);
    for (const sampleName of ["snow", "frost", "sunny", "dry", "rain"]) {
        await configureService(page, "weatherClient", { sampleName });
        await page.getByRole("button", { name: /^Updated/ }).dispatchEvent("click");
        await captureScreen(page, `weather-${sampleName}`);
    }
    await configureService(page, "network", { isOnline: false });
    await page.getByRole("button", { name: /^Updated/ }).dispatchEvent("click");
    await captureScreen(page, "weather-offline");
    await clickButton(page, "Change location");
    await captureScreen(page, "weather-change-location");
    await clickButton(page, "Close");
    await clickButton(page, "Back");
    await captureScreen(page, "weather-chip");
});

test("first use without location or network", async ({ page }) => {
    await openApp(page, {
        route: "/weather",
        configureServices: ({ location, network }) => {
            location.promptAnswer = "denied";
            network.isOnline = false;
        }
    });
    await captureScreen(page, "weather-first-use");
    await clickButton(page, "Use my location");
    await captureScreen(page, "weather-location-denied");
    await clickButton(page, "Back");
    await clickButton(page, "Search for a city");
    await captureScreen(page, "weather-search-empty");
    await page.getByRole("textbox").fill("xyzzy");
    await captureScreen(page, "weather-search-no-results");
    await page.getByRole("textbox").fill("spring");
    await captureScreen(page, "weather-search-results");
    await clickButton(page, "Springfield, Oregon, United States");
    await captureScreen(page, "weather-unavailable");
});

test("loading", async ({ page }) => {
    await openApp(page, {
        route: "/weather",
        configureServices: ({ location }) => {
            location.position = new Promise(() => {});
        }
    });
    await clickButton(page, "Use my location");
    await captureScreen(page, "weather-loading");
});

test("good morning", async ({ page }) => {
    await openApp(page, {
        time: "2027-01-11T06:30",
        collections: { settings: HAMBURG_SETTINGS, alarms: [createAlarmFixture()] }
    });
    await jumpTo(page, "2027-01-11T07:02");
    await dragDismissSlider(page);
    await page.getByText("Good morning").waitFor();
    await captureScreen(page, "good-morning");
});

test("good evening without a location", async ({ page }) => {
    await openApp(page, {
        time: "2027-01-11T19:30",
        collections: { alarms: [createAlarmFixture({ timeMinutes: 1200 })] }
    });
    await jumpTo(page, "2027-01-11T20:01");
    await dragDismissSlider(page);
    await page.getByText("Good evening").waitFor();
    await captureScreen(page, "good-evening");
});

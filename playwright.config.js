const { defineConfig } = require("@playwright/test");
const which = require("which");

const port = process.env.E2E_PORT ?? 8090;
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
    timeout: 180_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: "list",
    globalSetup: "./test/e2e/support/buildBundle.js",
    projects: [
        { name: "e2e", testDir: "test/e2e" },
        { name: "screenshots", testDir: "test/screenshots" }
    ],
    use: {
        baseURL,
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium")
        }
    },
    webServer: {
        command: `npx expo start dev --go --localhost --port ${port}`,
        url: `${baseURL}/status`,
        reuseExistingServer: !process.env.CI,
        timeout: 180_000,
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }
    }
});

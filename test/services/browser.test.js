import { openBrowserAsync } from "expo-web-browser";

import { browser } from "@/services/browser";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

test("openUrl opens an in-app browser with a dark toolbar", async () => {
    await browser.openUrl("https://example.test/");

    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.test/", {
        toolbarColor: "#10141b",
        controlsColor: "#ffb86b"
    });
});

import { clickButton, expect, openApp, test } from "./support/appPage";

test("a city from the search keeps its forecast after a reload", async ({ page }) => {
    await openApp(page, { route: "/weather" });
    await clickButton(page, "Search for a city");
    await page.getByRole("textbox", { name: "City" }).pressSequentially("ZURICH");
    await clickButton(page, "Zürich, Zurich, Switzerland");
    await page.getByText("Umbrella").waitFor();

    await page.reload();

    await expect(page.getByRole("heading", { name: "Zürich" })).toBeVisible();
    await expect(page.getByRole("img", { name: "Umbrella, 3 mm of rain" })).toBeVisible();
});

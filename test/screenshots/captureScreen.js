const VIEWPORTS = {
    small: { width: 320, height: 568, insets: { top: 20 } },
    landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
    tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
    portrait: { width: 390, height: 844, insets: { top: 47, bottom: 34 } }
};

const LAYOUT_DELAY_MS = 400;

/** Writes screenshots/<name>.<viewport>.png for each viewport and ends in portrait. */
export const captureScreen = async (page, name) => {
    const session = await page.context().newCDPSession(page);

    for (const [viewportName, { insets, ...size }] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(size);
        await session.send("Emulation.setSafeAreaInsetsOverride", {
            insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets }
        });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}.${viewportName}.png` });
    }
};

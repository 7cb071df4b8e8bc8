export const createFakeBrowser = () => {
    const browser = {
        isInstalled: true,
        openedUrls: [],

        openUrl: async (url) => {
            if (!browser.isInstalled)
                throw new Error(`No browser activity matches url ${url}`);
            browser.openedUrls.push(url);
        }
    };
    return browser;
};

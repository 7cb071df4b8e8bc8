import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton, pressControl, renderApp, runAction } from "./renderApp";

/** Opens the sound picker at the tab `tabLabel`. Takes renderApp's options. */
export const renderSoundPicker = async ({ tabLabel = "Sounds", ...options } = {}) => {
    const app = await renderApp({ route: "/nap", ...options });
    await pressButton(/^Sound, /);
    await pressControl("radio", tabLabel);
    return app;
};

export const typeText = (label, text) =>
    runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));

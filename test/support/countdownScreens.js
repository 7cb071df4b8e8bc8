import { Image } from "expo-image";
import { screen } from "expo-router/testing-library";

import { createCountdownFixtures } from "./countdownFixtures";
import { renderApp, runAction } from "./renderApp";

const getHiddenView = (testID) =>
    screen.getByTestId(testID, { includeHiddenElements: true });

const getTextContent = (node) =>
    typeof node === "string" ? node : node.children.map(getTextContent).join(" ");

/** Replaces view-shot with a mock whose URI holds the text of the captured view. */
export const mockViewCapture = ({ services }) => {
    services.sharing.captureView = jest.fn(
        async (view) => `capture:${getTextContent(getHiddenView(view.props.testID))}`
    );
};

/** Calls `handlerName`, such as "onDisplay", of the design image in the card that is being shared. */
export const fireShareImageEvent = (handlerName) =>
    runAction(() => {
        getHiddenView("share-capture").findByType(Image).props[handlerName]();
    });

/** Renders the list with one stored countdown for each entry of `fieldSets`. */
export const renderCountdowns = (fieldSets, options) =>
    renderApp({
        route: "/countdowns",
        collections: { countdowns: createCountdownFixtures(fieldSets) },
        configureDevice: mockViewCapture,
        ...options
    });

/** Returns the accessible name of each card in the list, in order. */
export const getCardLabels = () =>
    screen
        .queryAllByRole("button", { name: /, \d+ \w+ \d{4}/ })
        .map(({ props }) => props.accessibilityLabel);

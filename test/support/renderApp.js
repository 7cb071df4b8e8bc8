import { colord } from "colord";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Platform, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import {
    fireGestureHandler,
    getByGestureTestId
} from "react-native-gesture-handler/jest-utils";

import AppProviders from "@/components/AppProviders";

import { createDevice, flushPromises } from "./createDevice";

/** Runs `action` inside act() and waits for the promises that it starts. */
export const runAction = (action) =>
    act(async () => {
        await action();
        await flushPromises();
    });

/**
 * Renders the real routes and store on the stand-ins. Takes createDevice's options, plus
 * `route` and `configureDevice(device)`, which runs before the launch.
 */
export const renderApp = async ({
    route = "/",
    configureDevice,
    ...deviceOptions
} = {}) => {
    const device = createDevice({ platform: Platform.OS, ...deviceOptions });
    const { services } = device;

    const launchApp = async (initialUrl) => {
        await device.launchProcess({ isActive: false });
        const Providers = ({ children }) => (
            <AppProviders store={device.store} services={services}>
                {children}
            </AppProviders>
        );
        renderRouter("./app", { initialUrl, wrapper: Providers });
        // renderRouter reinstalls the fake timers, so the store's timeouts must start after it.
        await runAction(() => services.appState.setActive(true));
    };

    await configureDevice?.(device);
    await launchApp(route);

    return {
        device,
        services,
        advanceTo: (time) => runAction(() => device.advanceTo(time)),
        resumeAt: (time) => runAction(() => device.resumeAt(time)),

        /** Kills the process, runs `whileKilled` and launches again. */
        restartApp: async ({ route: nextRoute = route, whileKilled } = {}) => {
            screen.unmount();
            device.killProcess();
            await whileKilled?.();
            await launchApp(nextRoute);
        }
    };
};

export const pressControl = (role, name) =>
    runAction(() => fireEvent.press(screen.getByRole(role, { name })));

export const pressButton = (name) => pressControl("button", name);

const SLIDER_WIDTH = 372;
const SLIDER_TRAVEL = 300;

export const dragDismissSlider = async (fraction = 1) => {
    const layoutEvent = { nativeEvent: { layout: { width: SLIDER_WIDTH } } };
    const translationX = SLIDER_TRAVEL * fraction;

    await runAction(() =>
        fireEvent(screen.getByRole("button", { name: "Dismiss" }), "layout", layoutEvent)
    );
    await runAction(() =>
        fireGestureHandler(getByGestureTestId("dismiss-pan"), [
            { state: State.ACTIVE, translationX },
            { state: State.END, translationX }
        ])
    );
};

/** Returns the hue of the topmost scenery's sky. */
export const getSkyHue = () => {
    const scenery = screen
        .getAllByTestId("scenery", { includeHiddenElements: true })
        .at(-1);
    return colord(StyleSheet.flatten(scenery.props.style).backgroundColor).hue();
};

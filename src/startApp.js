import { registerRootComponent } from "expo";
import { Fragment } from "react";
import { AppRegistry } from "react-native";

import App from "./App";
import AppProviders from "./components/AppProviders";
import LockScreenRoot from "./screens/Ringing/LockScreenRoot";
import { startStore } from "./state/startStore";

/** Starts the store and registers the main root, inside `Wrapper`, and Android's lock-screen root. */
export const startApp = (services, Wrapper = Fragment) => {
    const store = startStore(services);

    const MainRoot = () => (
        <AppProviders store={store} services={services}>
            <Wrapper>
                <App />
            </Wrapper>
        </AppProviders>
    );

    const RingRoot = () => (
        <AppProviders store={store} services={services}>
            <LockScreenRoot />
        </AppProviders>
    );

    AppRegistry.registerComponent("ring", () => RingRoot);
    registerRootComponent(MainRoot);
};

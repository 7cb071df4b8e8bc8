import { createStore } from ".";
import { clockTicked } from "./actions";
import { serviceStateChanged } from "./reducers/deviceReducer";
import { selectIsRingActive } from "./selectors/ringSelectors";
import { commitChanges } from "./thunks/commitChanges";
import {
    handleAppStateChange,
    handleNotificationEvent,
    loadStorage
} from "./thunks/lifecycleThunks";

const waitForRingEnd = (store) =>
    new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
            if (selectIsRingActive(store.getState())) return;
            unsubscribe();
            resolve();
        });
    });

/** The Android foreground service runs until the returned promise resolves. */
const runForegroundService = async (store) => {
    store.dispatch(clockTicked());
    do {
        if (selectIsRingActive(store.getState())) await waitForRingEnd(store);
        await store.dispatch(commitChanges());
    } while (selectIsRingActive(store.getState()));
};

/** Creates the store, connects it to the OS and starts loading. Needs no mounted screen. */
export const startStore = (services) => {
    const store = createStore(services);

    store.dispatch(handleAppStateChange(services.appState.isActive()));
    services.appState.addListener((isAppActive) =>
        store.dispatch(handleAppStateChange(isAppActive))
    );

    const loading = store.dispatch(loadStorage());

    services.notificationGateway.addEventListener(async (event) => {
        await loading;
        await store.dispatch(handleNotificationEvent(event));
    });

    services.foregroundService.registerRunner(async () => {
        store.dispatch(serviceStateChanged(true));
        await loading;
        await runForegroundService(store);
        store.dispatch(serviceStateChanged(false));
    });

    return store;
};

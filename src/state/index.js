import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { createSerialQueue } from "@/utils/createSerialQueue";

import { registerListeners } from "./listeners";
import { createNotificationSync } from "./notifications/createNotificationSync";
import { createPersistence } from "./persistence/createPersistence";
import rootReducer from "./reducers";

/** Adds `meta.now` and `meta.timeZone` to every action, so that reducers never read the clock. */
const createTimestampMiddleware = (clock) => () => (next) => (action) =>
    next({
        ...action,
        meta: { ...action.meta, now: clock.getNow(), timeZone: clock.getTimeZone() }
    });

export const createStore = (services) => {
    const extra = {
        services,
        persistence: createPersistence(services),
        notificationSync: createNotificationSync(services),
        writeQueue: createSerialQueue(),
        syncQueue: createSerialQueue()
    };
    const listenerMiddleware = createListenerMiddleware();
    registerListeners(listenerMiddleware.startListening, services);

    return configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: extra },
                // Both checks traverse the whole state per action, and a ramp dispatches twice a second.
                immutableCheck: false,
                serializableCheck: false
            }).concat(
                createTimestampMiddleware(services.clock),
                listenerMiddleware.middleware
            )
    });
};

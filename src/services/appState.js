import { AppState } from "react-native";

// iOS reports "inactive" while the app is visible under a system prompt or Control Centre.
const isVisible = (state) => state === "active" || state === "inactive";

export const appState = {
    isActive: () => isVisible(AppState.currentState),

    addListener: (listener) => {
        AppState.addEventListener("change", (state) => listener(isVisible(state)));
    }
};

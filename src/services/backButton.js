import { BackHandler } from "react-native";

export const backButton = {
    /** Consumes each press until the returned function is called. */
    addListener: (listener) => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            listener();
            return true;
        });
        return () => subscription.remove();
    },

    closeActivity: () => BackHandler.exitApp()
};

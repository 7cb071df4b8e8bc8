import notifee from "react-native-notify-kit";

export const foregroundService = {
    // The service ends when the runner's promise resolves; stopForegroundService() can crash.
    registerRunner: (runner) => notifee.registerForegroundService(runner)
};

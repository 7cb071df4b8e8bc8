const INITIAL_STATUSES = {
    android: {
        notifications: "undetermined",
        exactAlarms: "granted",
        fullScreen: "granted",
        unrestrictedBattery: "granted"
    },
    ios: { notifications: "undetermined" }
};

export const createFakePermissions = (platform) => {
    const permissions = {
        statuses: { ...INITIAL_STATUSES[platform] },
        // The status that the user chooses in the system prompt.
        promptAnswer: "granted",
        openedSettings: [],

        getStatuses: async () => ({ ...permissions.statuses }),

        requestNotifications: async () => {
            if (permissions.statuses.notifications === "undetermined")
                permissions.statuses.notifications = permissions.promptAnswer;
        },

        openSettings: async (name) => {
            permissions.openedSettings.push(name);
        }
    };
    return permissions;
};

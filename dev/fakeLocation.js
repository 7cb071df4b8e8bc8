export const createFakeLocation = () => {
    const location = {
        permissionStatus: "undetermined",
        // The status that the user chooses in the system prompt.
        promptAnswer: "granted",
        isEnabled: true,
        // null simulates a timeout, and a promise a slow result.
        position: { lat: 53.550341, lon: 9.992196 },
        openedSettingsCount: 0,

        requestPermission: async () => {
            if (location.permissionStatus === "undetermined")
                location.permissionStatus = location.promptAnswer;
        },

        getPosition: async () => {
            if (!location.isEnabled) return { failure: "disabled" };
            if (location.permissionStatus !== "granted") return { failure: "denied" };

            const position = await location.position;
            return position ? { position } : { failure: "unavailable" };
        },

        openSettings: async () => {
            location.openedSettingsCount++;
        }
    };
    return location;
};

export const createFakeBrightness = () => {
    const brightness = {
        systemLevel: 0.5,
        // null while the system level applies.
        level: null,
        getLevel: async () => brightness.level ?? brightness.systemLevel,
        setLevel: async (level) => {
            brightness.level = level;
        },
        restoreLevel: async () => {
            brightness.level = null;
        }
    };
    return brightness;
};

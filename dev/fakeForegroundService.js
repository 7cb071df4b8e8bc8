export const createFakeForegroundService = () => {
    let runner = null;
    let isRunning = false;

    return {
        registerRunner: (nextRunner) => {
            runner = nextRunner;
            isRunning = false;
        },

        /** Like Android, ignores a start while the service is running. */
        startService: async () => {
            if (isRunning || !runner) return;
            isRunning = true;
            await runner();
            isRunning = false;
        },

        isRunning: () => isRunning
    };
};

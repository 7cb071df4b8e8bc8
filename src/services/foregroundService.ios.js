// iOS has no foreground services, so the runner is never called.
export const foregroundService = { registerRunner: () => {} };

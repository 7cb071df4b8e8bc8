export const createFakeVibration = () => {
    const vibration = {
        isVibrating: false,
        tapCount: 0,
        startPattern: () => {
            vibration.isVibrating = true;
        },
        stopPattern: () => {
            vibration.isVibrating = false;
        },
        playTap: () => {
            vibration.tapCount++;
        }
    };
    return vibration;
};

import { registerBrightnessListener } from "./brightnessListener";
import { registerClockListener } from "./clockListener";
import { registerCommitListeners } from "./commitListeners";
import { registerRingListener } from "./ringListener";

export const registerListeners = (startListening, services) => {
    registerClockListener(startListening, services);
    registerCommitListeners(startListening);
    registerBrightnessListener(startListening, services);
    registerRingListener(startListening, services);
};

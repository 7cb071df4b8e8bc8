import { registerBrightnessListener } from "./brightnessListener";
import { registerClockListener } from "./clockListener";
import { registerCommitListeners } from "./commitListeners";
import { registerFallbackReasonListener } from "./fallbackReasonListener";
import { registerGoodMorningListener } from "./goodMorningListener";
import { registerPlaybackListener } from "./playbackListener";
import { registerRingListener } from "./ringListener";
import { registerSoundFilesListener } from "./soundFilesListener";
import { registerWeatherListener } from "./weatherListener";

export const registerListeners = (startListening, services) => {
    registerClockListener(startListening, services);
    registerCommitListeners(startListening);
    registerBrightnessListener(startListening, services);
    registerRingListener(startListening, services);
    registerPlaybackListener(startListening, services);
    registerSoundFilesListener(startListening, services);
    registerWeatherListener(startListening, services);
    registerGoodMorningListener(startListening);
    registerFallbackReasonListener(startListening, services);
};

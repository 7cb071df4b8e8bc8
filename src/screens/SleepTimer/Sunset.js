import SceneryRamp from "@/components/Scenery/SceneryRamp";
import { getFadeOutGain } from "@/domain/sleep/sleepTimer";
import { useBrightness } from "@/hooks/useBrightness";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useSecondClock } from "@/hooks/useSecondClock";
import { getSunsetPalette } from "@/theme/sunset";

import { useSunsetLayout } from "./useSunsetLayout";

// Finer steps are invisible, and each one costs a dispatch and a native call.
const BRIGHTNESS_STEP_COUNT = 500;

/** Sinks the sun and lowers the brightness from `startBrightness` to 0 over `fadeOut`. */
const Sunset = ({ fadeOut, startBrightness }) => {
    const layout = useSunsetLayout();
    const gain = getFadeOutGain(fadeOut, useSecondClock());
    const brightnessStep = Math.round(startBrightness * gain * BRIGHTNESS_STEP_COUNT);
    useBrightness("sunset", brightnessStep / BRIGHTNESS_STEP_COUNT);
    useKeepAwake(true);

    return <SceneryRamp progress={1 - gain} getPalette={getSunsetPalette} {...layout} />;
};

export default Sunset;

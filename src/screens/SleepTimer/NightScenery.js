import SceneryBackground from "@/components/Scenery/SceneryBackground";
import { useLayout } from "@/hooks/useLayout";
import { PALETTES } from "@/theme/palettes";

const PORTRAIT_LAYOUT = { horizon: 0.5, moon: { x: 0.85, y: 0.39 } };
const LANDSCAPE_LAYOUT = { horizon: 0.68, moon: { x: 0.44, y: 0.24 } };

/** The background of a timer without a sunset. */
const NightScenery = () => {
    const { isLandscape } = useLayout();
    const layout = isLandscape ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;

    return <SceneryBackground palette={PALETTES.night} {...layout} />;
};

export default NightScenery;

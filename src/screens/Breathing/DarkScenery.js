import SceneryBackground from "@/components/Scenery/SceneryBackground";

// Darker than PALETTES.night, because the screen stays on in a dark room.
const PALETTE = {
    sky: ["#05070d", "#0a0f1e", "#1a213b"],
    ridges: ["#131a30", "#06080e"],
    starOpacity: 0.8
};

const DarkScenery = ({ moon }) => (
    <SceneryBackground palette={PALETTE} horizon={0.66} moon={moon} />
);

export default DarkScenery;

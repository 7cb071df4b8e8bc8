import { useLayout } from "@/hooks/useLayout";

/** Returns the scenery's geometry, which is shared so that nothing moves on Start. */
export const useSceneryLayout = () => {
    const { width, height, isLandscape } = useLayout();
    const sunDiameter = Math.min(width, height) * (isLandscape ? 0.17 : 0.25);

    return isLandscape
        ? { horizon: 0.72, sunX: 0.27, sunDiameter, moon: { x: 0.44, y: 0.3 } }
        : { horizon: 0.49, sunX: 0.5, sunDiameter, moon: { x: 0.84, y: 0.2 } };
};

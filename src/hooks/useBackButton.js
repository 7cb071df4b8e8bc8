import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Consumes Android's back button while mounted. The most recently mounted caller wins. */
export const useBackButton = (onPress) => {
    const { backButton } = useServices();
    const handlePress = useEffectEvent(() => onPress?.());

    useEffect(() => backButton.addListener(() => handlePress()), [backButton]);
};

import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";

/** Returns null until the first reading. Reads again on resume, since background changes emit no event. */
export const useIsPluggedIn = () => {
    const { battery } = useServices();
    const isAppActive = useSelector(selectIsAppActive);
    const [isPluggedIn, setIsPluggedIn] = useState(null);

    useEffect(() => {
        if (!isAppActive) return;

        battery.getIsPluggedIn().then(setIsPluggedIn);
        return battery.addListener(setIsPluggedIn);
    }, [battery, isAppActive]);

    return isPluggedIn;
};

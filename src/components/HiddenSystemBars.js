import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useSelector } from "react-redux";

import { selectIsAppActive } from "@/state/reducers/deviceReducer";

// Android hides the bars of the current activity, so they are shown again when it pauses.
const HiddenSystemBars = () =>
    useSelector(selectIsAppActive) && (
        <>
            <StatusBar hidden style="light" />
            <NavigationBar hidden />
        </>
    );

export default HiddenSystemBars;

import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useSelector } from "react-redux";

import NightClockHandover from "@/components/Playback/NightClockHandover";
import { selectStorage } from "@/state/reducers/storageReducer";
import { colors } from "@/theme/tokens";

import StorageErrorScreen from "../Error/StorageErrorScreen";
import { useGoodMorningNavigation } from "../GoodMorning/useGoodMorningNavigation";
import RingingOverlay from "../Ringing/RingingOverlay";
import Notices from "./Notices";

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.background }
};

const RootLayout = () => {
    const { status } = useSelector(selectStorage);
    useGoodMorningNavigation();

    if (status === "loading") return null;
    if (status !== "loaded") return <StorageErrorScreen status={status} />;

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <RingingOverlay>
                <NightClockHandover>
                    <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
                </NightClockHandover>
                <Notices />
            </RingingOverlay>
        </ThemeProvider>
    );
};

export default RootLayout;

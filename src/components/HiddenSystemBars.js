import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";

const HiddenSystemBars = () => (
    <>
        <StatusBar hidden style="light" />
        <NavigationBar hidden />
    </>
);

export default HiddenSystemBars;

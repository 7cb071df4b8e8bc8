import { Roboto_200ExtraLight } from "@expo-google-fonts/roboto/200ExtraLight";
import { Roboto_300Light } from "@expo-google-fonts/roboto/300Light";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { useFonts } from "expo-font";
import { NavigationBar } from "expo-navigation-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";
import { colors } from "@/theme/tokens";

const FONT_SOURCES = {
    Roboto_200ExtraLight,
    Roboto_300Light,
    Roboto_400Regular,
    Roboto_500Medium
};

const AppProviders = ({ store, services, children }) => {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

    return (
        <GestureHandlerRootView style={styles.root}>
            {/* Without this base entry the bar stays hidden after HiddenSystemBars unmounts. */}
            <NavigationBar hidden={false} />
            <ServicesContext value={services}>
                <Provider store={store}>
                    <SafeAreaProvider>
                        {(areFontsLoaded || fontError) && children}
                    </SafeAreaProvider>
                </Provider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background }
});

export default AppProviders;

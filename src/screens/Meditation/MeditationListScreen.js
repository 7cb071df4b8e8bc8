import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import Screen from "@/components/Screen";
import ScreenHeader from "@/components/ScreenHeader";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { MEDITATIONS, MEDITATION_CATEGORIES } from "@/domain/meditations";
import { useLayout } from "@/hooks/useLayout";
import { sizes, spacing } from "@/theme/tokens";

import MeditationRow from "./MeditationRow";

const MeditationListScreen = () => {
    const { width, isLandscape, isCompact } = useLayout();
    const isTablet = width > sizes.contentWidth && !isCompact;

    const renderRow = (meditation) => (
        <MeditationRow
            key={meditation.id}
            meditation={meditation}
            showDescription={isTablet}
        />
    );

    const renderSection = ({ value, label }) => (
        <Fragment key={value}>
            <SectionTitle>{label}</SectionTitle>
            <View style={styles.rows}>
                {MEDITATIONS.filter(({ category }) => category === value).map(renderRow)}
            </View>
        </Fragment>
    );

    return (
        <Screen>
            <ScreenHeader title="Meditation" />
            <ScrollContent isWide={isLandscape}>
                {MEDITATION_CATEGORIES.map(renderSection)}
            </ScrollContent>
        </Screen>
    );
};

const styles = StyleSheet.create({
    rows: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md }
});

export default MeditationListScreen;

import { StyleSheet, View } from "react-native";

import PermissionBanner from "@/components/PermissionBanner";
import ScrollContent from "@/components/ScrollContent";
import SplitLayout from "@/components/SplitLayout";
import TextField from "@/components/TextField";
import { useLayout } from "@/hooks/useLayout";
import { spacing } from "@/theme/tokens";

import PlanSection from "./Plans/PlanSection";
import RepeatSection from "./Repeat/RepeatSection";
import SkipNextCard from "./Repeat/SkipNextCard";
import TimeSection from "./TimeSection";
import WakeSection from "./Wake/WakeSection";

/** `onOpen` takes a key of EDITOR_OVERLAYS. `children` follow the fields. */
const AlarmForm = ({ draft, errors, onOpen, children }) => {
    const { isLandscape } = useLayout();

    return (
        <SplitLayout sidebar={isLandscape && <TimeSection draft={draft} />}>
            <ScrollContent>
                <PermissionBanner />
                {!isLandscape && <TimeSection draft={draft} />}
                <RepeatSection draft={draft} errors={errors} onOpen={onOpen} />
                <SkipNextCard draft={draft} />
                <View style={styles.section}>
                    <TextField
                        label="Label"
                        placeholder="Work, gym, early shift…"
                        value={draft.alarm.label}
                        error={errors.label}
                        onChangeText={(label) => draft.changeFields({ label })}
                    />
                </View>
                <WakeSection draft={draft} errors={errors} onOpen={onOpen} />
                <PlanSection adjustPlan={draft.adjustPlan} onOpen={onOpen} />
                <View style={styles.section}>{children}</View>
            </ScrollContent>
        </SplitLayout>
    );
};

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });

export default AlarmForm;

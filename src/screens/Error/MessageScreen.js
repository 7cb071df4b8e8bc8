import EmptyState from "@/components/EmptyState";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { PALETTES } from "@/theme/palettes";

const MessageScreen = (emptyStateProps) => (
    <Screen background={<SceneryBackground palette={PALETTES.night} horizon={0.72} />}>
        <ScrollContent>
            <EmptyState {...emptyStateProps} />
        </ScrollContent>
    </Screen>
);

export default MessageScreen;

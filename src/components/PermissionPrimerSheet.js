import BellRing from "lucide-react-native/icons/bell-ring";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { colors } from "@/theme/tokens";

import Button from "./Button";
import Card from "./Card";
import Row from "./Row";
import Sheet from "./Sheet";

const PermissionPrimerSheet = ({ onContinue, onClose }) => (
    <Sheet title="Let Slowdawn wake you" onClose={onClose}>
        <Card>
            <Row
                icon={BellRing}
                iconColor={colors.accent}
                label="Allow notifications"
                description="They are how an alarm rings when your phone is locked or the app is closed."
            />
            <Row
                icon={ShieldCheck}
                iconColor={colors.accent}
                label="Only your alarms"
                description="No reminders, tips or offers."
            />
        </Card>
        <Button label="Continue" onPress={onContinue} />
    </Sheet>
);

export default PermissionPrimerSheet;

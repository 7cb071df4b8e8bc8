import CloudAlert from "lucide-react-native/icons/cloud-alert";

import RingingOverlay from "../Ringing/RingingOverlay";
import MessageScreen from "./MessageScreen";

// This replaces RootLayout, so it needs its own RingingOverlay.
const ErrorScreen = ({ retry }) => (
    <RingingOverlay>
        <MessageScreen
            icon={CloudAlert}
            title="Something went wrong"
            message="This screen couldn’t be shown. Your alarms are still set."
            action={{ label: "Try again", onPress: retry }}
        />
    </RingingOverlay>
);

export default ErrorScreen;

import { useRouter } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import MessageScreen from "./MessageScreen";

const NotFoundScreen = () => {
    const router = useRouter();

    return (
        <MessageScreen
            icon={Compass}
            title="Nothing here"
            message="This link doesn’t lead anywhere in Slowdawn."
            action={{ label: "Go to the clock", onPress: () => router.dismissTo("/") }}
        />
    );
};

export default NotFoundScreen;

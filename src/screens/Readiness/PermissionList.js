import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BatteryCharging from "lucide-react-native/icons/battery-charging";
import BellRing from "lucide-react-native/icons/bell-ring";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Button";
import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import Row from "@/components/Row";
import { selectPermissions } from "@/state/reducers/deviceReducer";
import { resolvePermission } from "@/state/thunks/permissionThunks";
import { colors } from "@/theme/tokens";

const PERMISSIONS = [
    {
        name: "notifications",
        icon: BellRing,
        label: "Notifications",
        warning: "Not allowed. Alarms can’t ring."
    },
    {
        name: "exactAlarms",
        icon: AlarmClock,
        label: "Alarms & reminders",
        warning: "Not allowed. Alarms can’t be set."
    },
    {
        name: "fullScreen",
        icon: Smartphone,
        label: "Full-screen alarms",
        warning: "Not allowed. A locked phone shows no sunrise."
    },
    {
        name: "unrestrictedBattery",
        icon: BatteryCharging,
        label: "Unrestricted battery",
        warning: "Battery optimisation is on. Some phones then delay alarms."
    }
];

const PermissionList = () => {
    const dispatch = useDispatch();
    const statuses = useSelector(selectPermissions);

    const renderPermission = ({ name, icon, label, warning }) => {
        const handlePress = () => dispatch(resolvePermission(name));

        return statuses[name] === "granted" ? (
            <LinkRow
                key={name}
                icon={icon}
                iconColor={colors.success}
                label={label}
                value="Allowed"
                onPress={handlePress}
            />
        ) : (
            <Row
                key={name}
                icon={icon}
                iconColor={colors.errorText}
                label={label}
                description={warning}
            >
                <Button
                    isSmall
                    label="Allow"
                    aria-label={`Allow ${label}`}
                    onPress={handlePress}
                />
            </Row>
        );
    };

    return (
        <Card>
            {PERMISSIONS.filter(({ name }) => name in statuses).map(renderPermission)}
        </Card>
    );
};

export default PermissionList;

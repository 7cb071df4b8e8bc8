export { default } from "@/screens/Alarms/AlarmsScreen";

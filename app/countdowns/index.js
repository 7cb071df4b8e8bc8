export { default } from "@/screens/Countdowns/CountdownsScreen";

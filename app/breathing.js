export { default } from "@/screens/Breathing/BreathingScreen";

export { default } from "@/screens/Readiness/ReadinessScreen";

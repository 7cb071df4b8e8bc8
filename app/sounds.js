export { default } from "@/screens/Sounds/SoundsScreen";

export { default } from "@/screens/Nap/NapScreen";

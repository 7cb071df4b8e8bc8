export { default } from "@/screens/About/AboutScreen";

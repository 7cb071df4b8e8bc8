export { default } from "@/screens/Error/NotFoundScreen";

export { default } from "@/screens/GoodMorning/GoodMorningScreen";

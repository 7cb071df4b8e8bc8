export { default } from "@/screens/Meditation/MeditationPlayerScreen";

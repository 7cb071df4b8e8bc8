export { default } from "@/screens/Meditation/MeditationListScreen";

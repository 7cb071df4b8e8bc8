export { default } from "@/screens/SleepTimer/SleepTimerScreen";

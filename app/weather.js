export { default } from "@/screens/Weather/WeatherScreen";

export { mediaAlarmAudio as alarmAudio } from "./mediaAlarmAudio";

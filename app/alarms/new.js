export { default } from "@/screens/AlarmEditor/AlarmEditorScreen";

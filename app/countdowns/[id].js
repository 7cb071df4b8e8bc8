export { default } from "@/screens/CountdownEditor/CountdownEditorScreen";

export { default as ErrorBoundary } from "@/screens/Error/ErrorScreen";
export { default } from "@/screens/Root/RootLayout";

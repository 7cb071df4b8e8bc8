export { default } from "@/screens/Torch/TorchScreen";

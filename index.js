import "@expo/metro-runtime";

import { services } from "@/services";
import { startApp } from "@/startApp";

startApp(services);

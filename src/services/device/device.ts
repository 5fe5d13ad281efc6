import { manufacturer, modelName, osName } from "expo-device";
import { Platform } from "react-native";

import { version } from "../../../package.json";
import type { Device } from "../../validation";

export const thisDevice: Device = {
  make: manufacturer || osName || "Unknown",
  model: modelName || (Platform.OS === "web" ? "Web browser" : "Unknown"),
  appVersion: version,
  platform: Platform.OS,
};

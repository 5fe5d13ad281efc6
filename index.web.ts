// Installs the loader that the import below needs.
import "expo";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";

const start = async (): Promise<void> => {
  if (!isSecureContext)
    throw new Error("Browsers allow the camera and storage only over HTTPS or on localhost.");
  // Skia's modules read CanvasKit as they load, so the app is imported after it.
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  await import("./src/app");
};

// The translations are part of the app, so this one message is in English.
start().catch((error: Error) =>
  document.getElementById("start-up")?.replaceChildren(`The app could not start. ${error.message}`),
);

// Installs the loader that the import below needs.
import "expo";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";

// Skia's modules read CanvasKit as they load, so the app is imported after it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => import("./src/app"));

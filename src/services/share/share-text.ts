import { Share } from "react-native";

import type { ShareResult } from "./share";

/** Offers text as the body of a message. `fileName` is for where it can only be downloaded. */
export const shareText: (text: string, fileName: string) => Promise<ShareResult> = async (
  message,
) => ((await Share.share({ message })).action === Share.dismissedAction ? "cancelled" : "offered");

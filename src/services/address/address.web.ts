import type * as Phone from "./address";

export const addressSource: typeof Phone.addressSource = null;

import { create } from "zustand";

/** The fingerprint of the key that signs new captures. Null while it is not known. */
export const useSeries = create<{ fingerprint: string | null }>(() => ({ fingerprint: null }));

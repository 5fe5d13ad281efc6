import { create } from "zustand";

/** True when iOS would back the captures up, or a browser may clear them to make room. */
export const useStorageUnprotected = create<boolean>(() => false);

import { create } from "zustand";

import type { BrandRole } from "../validation";

/** Whether an image is being read for each role. */
export const useBrandImports = create<Record<BrandRole, boolean>>(() => ({
  watermark: false,
  logo: false,
}));

export const setImporting = (role: BrandRole, importing: boolean): void =>
  useBrandImports.setState({ [role]: importing });

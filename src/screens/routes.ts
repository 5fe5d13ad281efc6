import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type Routes = {
  Camera: undefined;
  Gallery: undefined;
  CaptureDetail: { fileName: string };
  Verify: { fileName: string } | undefined;
  Settings: undefined;
  OverlayEditor: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Readout } from "../readout/Readout";

const LOOKS = {
  plain: { box: "border-phosphor", tone: "normal" },
  main: { box: "border-phosphor bg-phosphor", tone: "inverse" },
  danger: { box: "border-alarm", tone: "alarm" },
} as const;

type Props = {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  testID?: string;
};

export const PanelButton = ({
  label,
  look = "plain",
  disabled = false,
  ...props
}: Props): ReactElement => (
  <Pressable
    role="button"
    disabled={disabled}
    className={`min-h-11 max-w-full grow items-center justify-center border-2 px-3 py-1 active:opacity-60 ${LOOKS[look].box} ${disabled ? "opacity-40" : ""}`}
    {...props}
  >
    <Readout tone={LOOKS[look].tone} className="text-center uppercase">
      {label}
    </Readout>
  </Pressable>
);

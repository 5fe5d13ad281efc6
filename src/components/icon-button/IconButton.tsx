import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "../icon/Icon";
import { Readout } from "../readout/Readout";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** Shown beside the icon. */
  value?: string;
  /** Given for a toggle, which is drawn in inverse video while on. */
  on?: boolean;
  disabled?: boolean;
  onPress(): void;
  testID?: string;
};

export const IconButton = ({
  icon,
  label,
  value,
  on,
  disabled = false,
  ...props
}: Props): ReactElement => (
  <Pressable
    role={on === undefined || value ? "button" : "switch"}
    aria-label={label}
    aria-checked={value ? undefined : on}
    disabled={disabled}
    className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 border-2 border-phosphor px-2 active:opacity-60 ${on ? "bg-phosphor" : "bg-ground"} ${disabled ? "opacity-40" : ""}`}
    {...props}
  >
    <Icon name={icon} colour={on ? "ground" : "phosphor"} />
    {value ? (
      <Readout
        size="small"
        tone={on ? "inverse" : "normal"}
        numberOfLines={1}
        className="shrink uppercase"
      >
        {value}
      </Readout>
    ) : null}
  </Pressable>
);

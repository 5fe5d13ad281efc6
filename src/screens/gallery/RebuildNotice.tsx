import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Readout, StateCard } from "../../components";
import { useRebuiltPercent } from "../../hooks";

type Props = { /** No tile is shown yet. */ alone: boolean };

export const RebuildNotice = ({ alone }: Props): ReactElement => {
  const { t } = useTranslation();
  const percent = useRebuiltPercent();
  const text = t("gallery.rebuilding") + (percent > 0 ? ` ${percent}%` : "");
  return alone ? (
    <StateCard testID="rebuilding" title={text} />
  ) : (
    <Readout
      testID="rebuilding"
      role="progressbar"
      tone="caution"
      className="px-4 pt-2 text-center"
    >
      {text}
    </Readout>
  );
};

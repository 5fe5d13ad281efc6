import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { loadSeries, startNewSeries } from "../../actions";
import { OptionTree } from "../../components";
import { useSeries } from "../../stores";

export const SeriesOptions = (): ReactElement => {
  const { t } = useTranslation();
  const fingerprint = useSeries((state) => state.fingerprint);
  // Another tab may have started a new series.
  useEffect(() => void loadSeries(), []);
  return (
    <OptionTree
      title={t("settings.series")}
      options={[
        {
          label: t("detail.key"),
          value: fingerprint ?? t("settings.noKey"),
          note: t("settings.seriesNote"),
          testID: "series-key",
        },
        { label: t("settings.newSeries"), testID: "new-series", onPress: startNewSeries },
      ]}
    />
  );
};

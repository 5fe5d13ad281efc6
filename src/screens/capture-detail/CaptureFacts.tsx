import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FactRow } from "../../components";
import {
  addressText,
  formatAccuracy,
  formatAge,
  formatCoordinates,
  formatClipLength,
  formatOffset,
  formatSpeed,
  formatTime,
  formatZoom,
  isStaleByClock,
  NO_READING,
} from "../../evidence";
import { stampStyleOf } from "../../services";
import { useSettings } from "../../stores";
import type { Capture } from "../../validation";

type Props = { capture: Capture };

export const CaptureFacts = ({ capture }: Props): ReactElement => {
  const { t } = useTranslation();
  const style = stampStyleOf(useSettings());
  const { words } = style;
  const {
    location,
    locationStatus,
    fixAgeMs,
    mocked,
    address,
    addressCached,
    durationSec,
    sha256,
  } = capture;
  const stale = isStaleByClock(capture) ? `${words.stale} (${words.clockDiffers})` : words.stale;
  const fix = { fresh: t("detail.fresh"), stale, none: words.noFix, off: words.locationOff }[
    locationStatus
  ];
  const altitude = location?.altitudeM ?? null;
  return (
    <View testID="capture-facts" className="gap-1">
      <FactRow label={t("detail.time")} value={formatTime(capture, style)} />
      <FactRow label={t("detail.timeZone")} value={`UTC${formatOffset(capture.tzOffsetMin)}`} />
      <FactRow
        label={t("detail.coordinates")}
        value={location ? formatCoordinates(location, style.coordFormat) : NO_READING}
      />
      <FactRow
        label={t("detail.fix")}
        value={mocked ? `${fix}, ${words.simulated}` : fix}
        tone={locationStatus === "fresh" && !mocked ? "normal" : "caution"}
      />
      <FactRow
        label={t("detail.fixAge")}
        value={fixAgeMs === null ? NO_READING : formatAge(fixAgeMs)}
      />
      <FactRow
        label={t("detail.accuracy")}
        value={location ? formatAccuracy(location.accuracyM) : NO_READING}
      />
      <FactRow
        label={t("detail.altitude")}
        value={altitude === null ? NO_READING : `${Math.round(altitude)} m`}
      />
      <FactRow label={t("detail.speed")} value={formatSpeed(capture.speedMps, style.speedUnit)} />
      <FactRow
        label={t("detail.address")}
        value={address ? addressText(address, addressCached, words) : NO_READING}
      />
      <FactRow label={t("detail.device")} value={capture.device} />
      <FactRow label={t("detail.lens")} value={t(`detail.${capture.lens}`)} />
      <FactRow label={t("camera.zoom")} value={formatZoom(capture.zoom)} />
      {durationSec ? (
        <FactRow label={t("detail.duration")} value={formatClipLength(durationSec)} />
      ) : null}
      <FactRow exact label={t("detail.file")} value={capture.fileName} />
      {sha256 ? <FactRow exact label="SHA-256" value={sha256} /> : null}
    </View>
  );
};

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FactRow } from "../../components";
import {
  addressText,
  clockMarkOf,
  clockMarkText,
  fixStateOf,
  formatAccuracy,
  formatAge,
  formatClipLength,
  formatCoordinates,
  formatSpeed,
  formatTime,
  formatZone,
  NO_READING,
  stalenessText,
} from "../../evidence";
import { formatZoom, stampStyleOf } from "../../services";
import { useSettings } from "../../stores";
import type { CaptureFacts, ReadyCapture } from "../../validation";

type Props = { capture: CaptureFacts & Partial<Omit<ReadyCapture, "status">> };

export const FactsPanel = ({ capture }: Props): ReactElement => {
  const { t } = useTranslation();
  const style = stampStyleOf(useSettings());
  const { words } = style;
  const { location, fixAgeMs, address, addressCached, durationSec, sha256 } = capture;
  const fix = fixStateOf(capture);
  const clockMark = clockMarkOf(capture);
  const quality = {
    fresh: t("detail.fresh"),
    coarse: t("camera.coarse"),
    stale: stalenessText(fix, words),
    none: words.noFix,
    off: words.locationOff,
  }[fix.quality];
  const cutShort = "cutShort" in capture && capture.cutShort;
  const altitude = location?.altitudeM ?? null;
  return (
    <View testID="capture-facts" className="gap-1">
      {capture.texts?.length ? (
        <FactRow prose label={t("detail.texts")} value={capture.texts.join("\n")} />
      ) : null}
      {capture.added ? <FactRow label={t("detail.origin")} value={t("detail.added")} /> : null}
      <FactRow label={t("detail.time")} value={formatTime(capture, style)} />
      <FactRow label={t("detail.timeZone")} value={formatZone(capture.tzOffsetMin)} />
      <FactRow
        label={t("detail.clock")}
        value={
          clockMark
            ? clockMarkText(clockMark, words)
            : t(
                capture.clockStatus === "confirmed"
                  ? "detail.clockConfirmed"
                  : "detail.clockUnchecked",
              )
        }
        tone={clockMark ? "caution" : "normal"}
      />
      <FactRow
        label={t("detail.coordinates")}
        value={location ? formatCoordinates(location, style.coordFormat) : NO_READING}
      />
      <FactRow
        label={t("detail.fix")}
        value={fix.simulated ? `${quality}, ${words.simulated}` : quality}
        tone={fix.reliable ? "normal" : "caution"}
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
        prose
        label={t("detail.address")}
        value={address ? addressText(address, addressCached, words) : NO_READING}
      />
      <FactRow label={t("detail.device")} value={capture.device} />
      <FactRow label={t("detail.lens")} value={t(`detail.${capture.lens}`)} />
      <FactRow label={t("camera.zoom")} value={formatZoom(capture.zoom)} />
      {durationSec ? (
        <FactRow
          label={t("detail.duration")}
          value={formatClipLength(durationSec) + (cutShort ? `, ${t("detail.cutShort")}` : "")}
          tone={cutShort ? "caution" : "normal"}
        />
      ) : null}
      {capture.sequence ? (
        <FactRow label={t("detail.number")} value={String(capture.sequence)} />
      ) : null}
      {capture.keyFingerprint ? (
        <FactRow exact label={t("detail.key")} value={capture.keyFingerprint} />
      ) : null}
      {sha256 && !capture.keyFingerprint ? (
        <FactRow label={t("detail.key")} value={t("detail.unsigned")} tone="caution" />
      ) : null}
      <FactRow exact label={t("detail.file")} value={capture.fileName} />
      {sha256 ? <FactRow exact label="SHA-256" value={sha256} /> : null}
    </View>
  );
};

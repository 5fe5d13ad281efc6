import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppState, TextInput, View } from "react-native";

import { changeOverlayText, removeOverlayText, showError } from "../../actions";
import { IconButton, OptionTree, Readout } from "../../components";
import { i18n, undrawableCharacters } from "../../services";
import { palette } from "../../utils";
import {
  characterCount,
  MAX_OVERLAY_TEXT_LENGTH,
  type OverlayText,
  overlayTextSchema,
} from "../../validation";
import { anchorOption } from "./anchor-option";

const formSchema = overlayTextSchema.pick({ text: true }).superRefine(async ({ text }, context) => {
  const characters = (await undrawableCharacters(text)).slice(0, 10).join(" ");
  if (characters)
    context.addIssue({
      code: "custom",
      path: ["text"],
      message: i18n.t("editor.undrawable", { characters }),
    });
});

type Props = {
  overlay: OverlayText;
  number: number;
  onInvalid(id: string, invalid: boolean): void;
  /** The valid text in the field, or nothing while it has an error. */
  onDraft(id: string, draft?: string): void;
};

/** One custom text. It is saved when it is left, so that no half-typed text replaces a saved one. */
export const TextCard = ({
  overlay: { id, text, anchor, enabled },
  number,
  onInvalid,
  onDraft,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text },
  });
  const { field, fieldState } = useController({ control, name: "text" });
  const { error, invalid } = fieldState;
  const count = characterCount(field.value);
  const label = t("editor.text", { number });

  useEffect(() => {
    onInvalid(id, invalid);
    return () => onInvalid(id, false);
  }, [id, invalid, onInvalid]);

  // Checks can finish out of order while a font loads, so each acts only if it is still the latest.
  const latest = useRef({ typed: text, left: text });

  const type = (typed: string): void => {
    latest.current.typed = typed;
    field.onChange(typed);
    const preview = (draft?: string): void => {
      if (latest.current.typed === typed) onDraft(id, draft);
    };
    handleSubmit(
      () => preview(typed),
      () => preview(),
    )().catch(showError("checking a text"));
  };

  const save = useCallback(() => {
    const { typed, left } = latest.current;
    if (typed === left) return;
    latest.current.left = typed;
    formSchema.safeParseAsync({ text: typed }).then(({ data }) => {
      if (data && latest.current.left === typed) changeOverlayText(id, data);
    }, showError("saving a text"));
  }, [id]);

  // Neither leaving the screen nor closing the app or its tab blurs the field.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", save);
    return () => {
      subscription.remove();
      save();
    };
  }, [save]);

  return (
    <View className="gap-2 border-2 border-divider bg-ground p-3">
      <View className="flex-row items-center gap-2">
        <Readout className="flex-1 uppercase">{label}</Readout>
        <Readout
          size="small"
          tone={invalid ? "alarm" : "muted"}
        >{`${count}/${MAX_OVERLAY_TEXT_LENGTH}`}</Readout>
        <IconButton
          icon="close"
          label={`${t("common.delete")}: ${label}`}
          testID="remove-text"
          onPress={() => removeOverlayText(id)}
        />
      </View>
      <TextInput
        multiline
        testID="overlay-text"
        aria-label={label}
        value={field.value}
        onChangeText={type}
        onBlur={save}
        selectionColor={palette.muted}
        className={`min-h-16 border-2 p-2 font-screen text-body text-phosphor ${invalid ? "border-alarm" : "border-phosphor"}`}
      />
      {error ? (
        <Readout role="alert" testID="text-error" size="small" tone="alarm">
          {count > MAX_OVERLAY_TEXT_LENGTH
            ? t("editor.tooLong", { max: MAX_OVERLAY_TEXT_LENGTH })
            : error.message}
        </Readout>
      ) : null}
      <OptionTree
        options={[
          {
            label: t("editor.show"),
            value: t(enabled ? "common.on" : "common.off"),
            testID: "text-enabled",
            onPress: () => changeOverlayText(id, { enabled: !enabled }),
          },
          anchorOption(anchor, "text-anchor", t, (next) => changeOverlayText(id, { anchor: next })),
        ]}
      />
    </View>
  );
};

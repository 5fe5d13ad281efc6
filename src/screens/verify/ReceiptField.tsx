import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { PanelButton, Readout } from "../../components";

type Props = { disabled: boolean; onSubmit(text: string): void };

export const ReceiptField = ({ disabled, onSubmit }: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const submit = (): void => {
    onSubmit(text);
    setText("");
  };
  return (
    <View className="gap-2">
      <Readout tone="muted" className="uppercase">{`${t("verify.pasteReceipt")}:`}</Readout>
      <TextInput
        multiline
        testID="receipt-text"
        aria-label={t("verify.pasteReceipt")}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        className="h-16 border-2 border-muted p-2 font-stamp text-hash text-phosphor"
      />
      {text ? (
        <PanelButton
          label={t("verify.checkReceipt")}
          testID="check-receipt"
          disabled={disabled}
          onPress={submit}
        />
      ) : null}
    </View>
  );
};

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { finishOnboarding, startPractice } from "../../actions";
import {
  ActionRow,
  CameraTroubleCard,
  Icon,
  MenuScreen,
  PanelButton,
  Readout,
} from "../../components";
import { askPermission, type Permission } from "../../services";
import { logError } from "../../utils";

const STEPS: Permission[] = ["camera", "microphone", "location", "photos"];

export const Onboarding = (): ReactElement => {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<boolean[]>([]);
  const [asking, setAsking] = useState(false);

  const askAt = async (step: number): Promise<void> => {
    const permission = STEPS[step];
    if (!permission) return;
    setAsking(true);
    const granted =
      (await askPermission(permission).catch(logError("asking for a permission"))) === true;
    setAsking(false);
    setAnswers([...answers.slice(0, step), granted]);
    if (step === STEPS.length - 1) finishOnboarding();
  };

  const practise = (): void => {
    startPractice();
    finishOnboarding();
  };

  if (answers[0] === false) {
    return (
      <MenuScreen title={t("onboarding.title")} leading={null}>
        <CameraTroubleCard trouble="denied" onRetry={() => askAt(0)} onPractice={practise} />
      </MenuScreen>
    );
  }

  const footer = (
    <ActionRow>
      <PanelButton
        look="main"
        label={t("onboarding.next")}
        testID="onboarding-next"
        disabled={asking}
        onPress={() => askAt(answers.length)}
      />
    </ActionRow>
  );
  return (
    <MenuScreen title={t("onboarding.title")} leading={null} footer={footer}>
      <Readout>{t("onboarding.intro")}</Readout>
      {STEPS.map((permission, step) => {
        const current = step === answers.length;
        return (
          <View
            key={permission}
            className={`border-2 ${current ? "border-phosphor" : "border-divider"}`}
          >
            <View
              className={`flex-row items-center justify-between px-3 py-1 ${current ? "bg-phosphor" : ""}`}
            >
              <Readout
                size="large"
                tone={current ? "inverse" : "normal"}
                className="shrink uppercase"
              >
                {`${step + 1}. ${t(`onboarding.${permission}`)}`}
              </Readout>
              {answers[step] === true ? <Icon name="check" /> : null}
              {answers[step] === false ? (
                <Readout tone="caution" className="uppercase">
                  {t("onboarding.denied")}
                </Readout>
              ) : null}
            </View>
            <Readout tone={current ? "normal" : "muted"} className="px-3 py-2">
              {t(`onboarding.${permission}Why`)}
            </Readout>
          </View>
        );
      })}
      <Readout size="small" tone="muted">
        {t("onboarding.privacy")}
      </Readout>
    </MenuScreen>
  );
};

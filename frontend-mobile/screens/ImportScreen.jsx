import { Page } from "@/components/common/Page";
import { ImportPreview } from "@/components/transfer/ImportPreview";
import { ImportResult } from "@/components/transfer/ImportResult";
import { EncodingQuestion } from "@/components/transfer/SheetQuestions";
import {
  TaskProgress,
  transferErrorText,
  TransferStatus,
} from "@/components/transfer/TransferStatus";
import { t } from "@/constants/i18n";
import { useChooseFile, useImport, usePickedFile } from "@/hooks/transfer/useImport";

const ICON = "tray-arrow-down";

const AskForFile = (status) => {
  const chooseFile = useChooseFile();
  const action = { testID: "choose-file", label: t("transfer.import.choose"), onPress: chooseFile };
  return <TransferStatus actions={[action]} {...status} />;
};

const FileImport = ({ file, onLeave }) => {
  const importing = useImport(file);
  const { preview, refusal, choices, choose, task } = importing;

  if (task.result) return <ImportResult result={task.result} />;
  if (task.isRunning) {
    const title = t("transfer.import.running");
    return (
      <TaskProgress icon={ICON} title={title} progress={task.progress} onCancel={task.cancel} />
    );
  }
  if (refusal) {
    return (
      <AskForFile
        icon="file-alert-outline"
        title={t("transfer.import.refused")}
        lines={[transferErrorText(refusal)]}
      >
        {refusal.code === "wrong_encoding" && (
          <EncodingQuestion chosen={choices.encoding} onChoose={choose} />
        )}
      </AskForFile>
    );
  }
  if (preview) return <ImportPreview fileName={file.name} importing={importing} />;
  return <TaskProgress icon={ICON} title={t("transfer.import.reading")} onCancel={onLeave} />;
};

export default function ImportScreen({ navigation }) {
  const file = usePickedFile();
  return (
    <Page title={t("transfer.import.title")}>
      {file ? (
        <FileImport key={file.id} file={file} onLeave={() => navigation.goBack()} />
      ) : (
        <AskForFile icon={ICON} title={t("transfer.import.detail")} />
      )}
    </Page>
  );
}

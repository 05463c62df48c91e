import { Page } from "@/components/common/Page";
import { countLines, TaskProgress, TransferStatus } from "@/components/transfer/TransferStatus";
import { t } from "@/constants/i18n";
import { hasGaps, useExport } from "@/hooks/transfer/useExport";
import { errorText } from "@/utils/errorText";

const Export = ({ onLeave }) => {
  const { progress, result, error, retry, save } = useExport();
  const retryAction = { testID: "export-retry", label: t("retry"), onPress: retry };
  const saveAction = { testID: "export-save", onPress: save };

  if (error) {
    return (
      <TransferStatus
        icon="alert-circle-outline"
        title={t("transfer.export.failed")}
        lines={[errorText(error)]}
        actions={[retryAction]}
      />
    );
  }
  if (!result) {
    const title = t("transfer.export.running");
    return (
      <TaskProgress icon="tray-arrow-up" title={title} progress={progress} onCancel={onLeave} />
    );
  }

  const { bowls, photos, small, missing, drafts, mayLackBowls, zip } = result;
  return hasGaps(result) ? (
    <TransferStatus
      icon="cloud-off-outline"
      title={t("transfer.export.incomplete")}
      lines={[
        mayLackBowls && t("transfer.export.mayLackBowls"),
        ...countLines("export", { small, missing, drafts }),
      ]}
      advice={t("transfer.export.retryHint")}
      actions={[{ ...saveAction, label: t("transfer.export.saveAnyway") }, retryAction]}
    />
  ) : (
    <TransferStatus
      icon="check-circle-outline"
      title={t("transfer.export.ready")}
      lines={[
        zip.name,
        [t("bowlCount", { count: bowls }), ...countLines("export", { photos })].join(" · "),
        ...countLines("export", { drafts }),
      ]}
      advice={t("transfer.export.readHint")}
      actions={[
        { ...saveAction, label: t("transfer.export.saveAgain") },
        { testID: "export-done", label: t("transfer.done"), onPress: onLeave },
      ]}
    />
  );
};

export default function ExportScreen({ navigation }) {
  return (
    <Page title={t("transfer.export.title")}>
      <Export onLeave={() => navigation.goBack()} />
    </Page>
  );
}

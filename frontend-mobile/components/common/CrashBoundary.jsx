import { hide as hideSplash } from "expo-splash-screen";
import { Component } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { t } from "@/constants/i18n";
import { reportCrash } from "@/device/crashReports";

// Going back mounts the screens afresh. The account and its journal stay open above this.
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    hideSplash();
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <BlankSlate title={t("crash.title")} hint={t("crash.hint")}>
        <ActionButton
          label={t("crash.back")}
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </BlankSlate>
    );
  }
}

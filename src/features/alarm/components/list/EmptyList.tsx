import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../../hooks/useRuntime";
import { Button } from "../../../../ui/Button";
import { MessageView } from "../../../../ui/MessageView";
import { SunriseEmblem } from "../../../../ui/scenery/SunriseEmblem";

interface EmptyListProps {
  /** False after a storage read error. */
  isLoaded: boolean;
  onAdd: () => void;
}

export function EmptyList({ isLoaded, onAdd }: EmptyListProps): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  return isLoaded ? (
    <MessageView
      illustration={<SunriseEmblem />}
      title={t("list.emptyTitle")}
      body={t("list.emptyBody")}
    >
      <Button label={t("list.add")} icon="plus" size="large" onPress={onAdd} />
    </MessageView>
  ) : (
    <MessageView
      illustration={<SunriseEmblem isNight />}
      title={t("list.loadErrorTitle")}
      body={t("list.loadErrorBody")}
    >
      <Button
        label={t("list.retry")}
        icon="refresh"
        size="large"
        onPress={commands.synchronizeState}
      />
    </MessageView>
  );
}

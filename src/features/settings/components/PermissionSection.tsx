import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/dataAtoms";
import { joinDetails } from "../../../core/i18n/format";
import { useRuntime } from "../../../hooks/useRuntime";
import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
} from "../../../models/Permission";
import { Card, CardDivider } from "../../../ui/Card";
import { Icon, type IconName } from "../../../ui/Icon";
import { Row } from "../../../ui/Row";
import { Section } from "../../../ui/Section";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";

const ICONS: Record<PermissionKind, IconName> = {
  notifications: "bell-outline",
  alarmChannel: "bell-ring-outline",
  exactAlarms: "alarm",
  fullScreen: "cellphone-lock",
  notificationSounds: "volume-high",
  systemAlarms: "alarm",
};

export function PermissionSection(): ReactNode {
  const { t } = useTranslation();
  const permissions = useAtomValue(permissionsAtom);
  return (
    <Section title={t("settings.readyToRing")}>
      <Card>
        {PERMISSION_KINDS.map((kind, index) => {
          const status = permissions[kind];
          return (
            status && (
              <Fragment key={kind}>
                {index > 0 && <CardDivider />}
                <PermissionRow kind={kind} status={status} />
              </Fragment>
            )
          );
        })}
      </Card>
    </Section>
  );
}

function PermissionRow({
  kind,
  status,
}: {
  kind: PermissionKind;
  status: PermissionStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const name = t(`permissions.${kind}.name`);
  const statusText = t(`permissions.status.${status}`);
  const statusColor = status === "denied" ? "error" : undefined;
  const canPrompt = status === "undetermined";
  return (
    <Touchable
      aria-label={joinDetails(name, statusText)}
      accessibilityHint={t(
        canPrompt ? "permissions.allow" : "permissions.openSettings",
      )}
      onPress={() => commands.changePermission(kind)}
    >
      <Row
        icon={ICONS[kind]}
        title={name}
        subtitle={statusText}
        iconColor={statusColor}
        subtitleColor={statusColor}
      >
        {canPrompt ? (
          <Text weight="semiBold" color="primary">
            {t("permissions.allow")}
          </Text>
        ) : (
          <Icon name="open-in-new" />
        )}
      </Row>
    </Touchable>
  );
}

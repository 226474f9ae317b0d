import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { RADII } from "./tokens";

const SIZE_DP = 112;

/** An illustration that needs no SVG. */
export function IconEmblem({ name }: { name: IconName }): ReactNode {
  return (
    <Card color="secondaryContainer" style={styles.emblem}>
      <Icon name={name} size={SIZE_DP / 2} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZE_DP,
    height: SIZE_DP,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});

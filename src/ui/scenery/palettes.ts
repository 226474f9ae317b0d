export interface SkyPalette {
  top: string;
  middle: string;
  horizon: string;
  farHill: string;
  nearHill: string;
}

export const SKIES = {
  night: {
    top: "#0B0A24",
    middle: "#1B1850",
    horizon: "#3D2C7A",
    farHill: "#2A2160",
    nearHill: "#17143A",
  },
  dawn: {
    top: "#23206B",
    middle: "#6A3A8E",
    horizon: "#E8796A",
    farHill: "#3B2670",
    nearHill: "#221A4E",
  },
  penalty: {
    top: "#2A0C24",
    middle: "#641630",
    horizon: "#A3303C",
    farHill: "#45142F",
    nearHill: "#260D24",
  },
  morning: {
    top: "#9CCBF5",
    middle: "#FFE2B8",
    horizon: "#FFB877",
    farHill: "#C9725F",
    nearHill: "#7C4668",
  },
  card: {
    top: "#26226B",
    middle: "#4B3590",
    horizon: "#A8558A",
    farHill: "#33276F",
    nearHill: "#221C52",
  },
} satisfies Record<string, SkyPalette>;

export const SUN_COLORS = {
  top: "#FFE9B0",
  bottom: "#FFA24C",
  glow: "#FFB454",
};

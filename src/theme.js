import { MD3LightTheme, configureFonts } from "react-native-paper";

export const colours = {
  ground: "#FFFFFF",
  surface: "#F8F9FA",
  hairline: "#E5EAF0",
  border: "#CED4DA",
  scrim: "rgba(0, 0, 0, 0.4)",

  accent: "#4DABF7",
  accentContainer: "#D0EBFF",
  tint: "#EAF3F9",

  text: "#303030",
  quiet: "#5C6670",
  control: "#1864AB",
  onControl: "#FFFFFF",

  good: "#237032",
  goodBar: "#51CF66",
  amber: "#8F5200",
  amberBar: "#FAB005",
  amberContainer: "#FFF3D6",
  error: "#C92A2A",
  errorContainer: "#FFF0F0",

  beer: "#F39C00",
  spentGrain: "#8D6E4F",
  steam: "#CED4DA",
  spentHops: "#74A857",
  trub: "#5C6670",
  lees: "#D9C48F",
  foam: "#FFF8E7",
  foamEdge: "#E3D9BF",
};

// A family per weight: Android doesn't pick a bundled font's weight by number.
export const fonts = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
};

export const textSizes = {
  caption: 11,
  detail: 12,
  body: 14,
  name: 16,
  title: 18,
  figure: 22,
};

export const sizes = {
  gutter: 16,
  touch: 44,
  header: 56,
  subTabs: 48,
  listRow: 66,
  inputRadius: 8,
  cardRadius: 12,
  // Keeps a list's last row clear of the floating button.
  floatingClearance: 88,
  widestColumn: 600,
  // Less than this is what a keyboard leaves of a phone.
  shortHeight: 480,
};

/** How far system text size may grow text that shares one fixed line. */
export const FIXED_LINE_FONT_SCALE = 1.2;

/** A dot on a bar, centred on its `left`. */
export const markerStyle = (size, backgroundColor) => ({
  position: "absolute",
  width: size,
  height: size,
  marginLeft: -size / 2,
  borderRadius: size / 2,
  borderWidth: 2,
  borderColor: colours.ground,
  backgroundColor,
});

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: {
      fontFamily: fonts.strong,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.control,
    onPrimary: colours.onControl,
    primaryContainer: colours.accentContainer,
    onPrimaryContainer: colours.control,
    background: colours.ground,
    surface: colours.surface,
    onSurface: colours.text,
    onSurfaceVariant: colours.quiet,
    outline: colours.border,
    error: colours.error,
  },
};

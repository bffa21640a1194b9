import { DarkTheme } from "@react-navigation/native";
import { MD3DarkTheme } from "react-native-paper";
import { PALETTE } from "../constants/palette";
import { TYPE_SIZE } from "../constants/typeSizes";
import { TYPE_WEIGHT } from "../constants/typeWeights";

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: PALETTE.text,
    onPrimary: PALETTE.ink,
    secondaryContainer: PALETTE.card,
    onSecondaryContainer: PALETTE.text,
    background: PALETTE.page,
    onBackground: PALETTE.text,
    surface: PALETTE.card,
    onSurface: PALETTE.text,
    surfaceVariant: PALETTE.card,
    onSurfaceVariant: PALETTE.softText,
    outline: PALETTE.outline,
    outlineVariant: PALETTE.divider,
    error: PALETTE.danger,
    onError: PALETTE.ink,
    inverseSurface: PALETTE.text,
    inverseOnSurface: PALETTE.ink,
    inversePrimary: PALETTE.bar,
    backdrop: PALETTE.scrim,
    elevation: { ...MD3DarkTheme.colors.elevation, level2: PALETTE.card, level3: PALETTE.raised },
  },
};

export const headerTitleStyle = {
  fontFamily: paperTheme.fonts.default.fontFamily,
  fontSize: TYPE_SIZE.heading,
  fontWeight: TYPE_WEIGHT.firm,
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: PALETTE.text,
    background: PALETTE.page,
    card: PALETTE.page,
    text: PALETTE.text,
    border: PALETTE.page,
  },
};

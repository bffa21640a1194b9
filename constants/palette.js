// Open Color cyan 9 with its tints and shades. Every text colour reaches 4.5:1 where it is used.
export const PALETTE = {
  page: "#0b7285",
  bar: "#084f5c",
  card: "#092e34",
  raised: "#0d3d46",
  text: "#f3fafb",
  softText: "#dff1f4",
  cardSoftText: "#b4d3d9",
  ink: "#06262b",
  accent: "#99e9f2",
  outline: "#8fc3cc",
  divider: "rgba(255, 255, 255, 0.24)",
  glass: "rgba(255, 255, 255, 0.2)",
  well: "rgba(255, 255, 255, 0.09)",
  scrim: "rgba(0, 0, 0, 0.78)",
  danger: "#ffa8a8",
};

// A card's ground and accent, by the state that it shows.
export const TONES = {
  plain: { ground: PALETTE.card, accent: PALETTE.accent },
  active: { ground: "#073b44", accent: "#66d9e8" },
  held: { ground: "#3d2800", accent: "#ffc94d" },
  done: { ground: "#16382e", accent: "#8ce9c4" },
  resting: { ground: "#242a40", accent: "#bac8ff" },
  trouble: { ground: "#451a1c", accent: PALETTE.danger },
};

export const PROFILE_COLOURS = [
  { name: "Yellow", hex: "#ffd43b" },
  { name: "Orange", hex: "#ffa94d" },
  { name: "Pink", hex: "#faa2c1" },
  { name: "Violet", hex: "#d0bfff" },
  { name: "Blue", hex: "#74c0fc" },
  { name: "Green", hex: "#8ce99a" },
  { name: "Lime", hex: "#d8f5a2" },
  { name: "Grey", hex: "#dee2e6" },
];

export const PALETTES = {
  light: {
    page: "#FFFFFF",
    card: "#FFFFFF",
    bar: "#FFFFFF",
    fill: "#F3F4F5",
    text: "#11181C",
    muted: "#5F676D",
    divider: "#DEE2E4",
    outline: "#868D92",
    error: "#BF2F18",
    errorWash: "#FCECE9",
    onError: "#FFFFFF",
    star: "#CC8400",
    highlight: "#FFE58A",
    scrim: "rgba(0, 0, 0, 0.35)",
    soups: {
      shoyu: "#8E2A1E",
      shio: "#1F7391",
      miso: "#946000",
      tonkotsu: "#6B51B3",
      tsukemen: "#2E7840",
      other: "#5F676D",
    },
  },
  dark: {
    page: "#121212",
    card: "#1E1E1E",
    bar: "#1F1F1F",
    fill: "#29292B",
    text: "#E6E6E6",
    muted: "#A3A8AC",
    divider: "#36383A",
    outline: "#74797D",
    error: "#FF8A78",
    errorWash: "#3D201C",
    onError: "#11181C",
    star: "#F5BC3C",
    highlight: "#66520F",
    scrim: "rgba(0, 0, 0, 0.6)",
    soups: {
      shoyu: "#F0907F",
      shio: "#7CCBE6",
      miso: "#F2B84B",
      tonkotsu: "#C3B1F5",
      tsukemen: "#86CF94",
      other: "#A3A8AC",
    },
  },
};

// Seeds only: utils/theme.js moves each until it is readable in the scheme at hand.
export const ACCENTS = {
  noren: "#1D8FC0",
  chili: "#E2502B",
  negi: "#3E9B4F",
  naruto: "#DE4F8C",
  ajitama: "#D98A0B",
  shiso: "#8660D0",
};

export const DEFAULT_ACCENT = "noren";

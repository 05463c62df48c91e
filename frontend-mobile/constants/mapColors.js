export const MAP_COLORS = {
  light: {
    sea: "#CFE4EE",
    land: "#F7F4EC",
    coast: "#A5C0CD",
    grid: "rgba(60, 70, 80, 0.07)",
    town: "#62676C",
    text: "#11181C",
    control: "#FFFFFF",
    count: "#33393E",
    onCount: "#FFFFFF",
  },
  dark: {
    sea: "#101C25",
    land: "#272A2D",
    coast: "#46565F",
    grid: "rgba(255, 255, 255, 0.05)",
    town: "#A3A9AE",
    text: "#F0F0F0",
    control: "#3A3E42",
    count: "#525A61",
    onCount: "#FFFFFF",
  },
};

/** Sizes in points of what is drawn on a hole image. They do not change with zoom. */
export const mapSizes = {
  line: 2,
  thinLine: 1,
  lineDash: [6, 5],
  arcDash: [2, 6],
  player: 18,
  playerRing: 3,
  tee: 14,
  target: 34,
  targetDot: 8,
  shot: 20,
  ball: 9,
  trail: 3,
  sideViewHeight: 250,
  flagHeight: 28,
  flagWidth: 16,
  cup: 8,
  attributionHeight: 18,
  backdropBlur: 24,
} as const;

export const distancePanelSizes = {
  /** Below this window height the panel is compact, so that the hole stays visible. */
  compactWindowHeight: 700,
  regular: { width: 140, fontSize: 60 },
  compact: { width: 118, fontSize: 46 },
  lineHeightRatio: 1.08,
  /** In numbers-only mode the distance grows with the window. */
  heroHeightRatio: 0.18,
  heroWidthRatio: 0.42,
} as const;

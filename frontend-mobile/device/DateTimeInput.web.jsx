import { LIMITS } from "@ramen-log/domain/records/fields";

import { RADIUS, SPACE } from "@/constants/sizes";

// A year that is still being typed is out of range, so only whole times are reported.
export const DateTimeInput = ({ label, wallClock, colors, onChange }) => (
  <input
    data-testid="eaten-at"
    aria-label={label}
    type="datetime-local"
    required
    min={`${LIMITS.firstYear}-01-02T00:00`}
    max={`${LIMITS.lastYear}-12-30T00:00`}
    defaultValue={wallClock}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    onBlur={({ target }) => (target.value = wallClock)}
    style={{
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      boxSizing: "border-box",
      padding: `0 ${SPACE.lg}px`,
      border: `1px solid ${colors.outline}`,
      borderRadius: RADIUS.input,
      background: "none",
      color: colors.text,
      colorScheme: colors.isDark ? "dark" : "light",
      font: "16px system-ui, sans-serif",
    }}
  />
);

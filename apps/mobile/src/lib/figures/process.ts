export const STEP_GAP = 17;
export const STEP_SHADOW_OFFSET = 3;
/** Inside the outline. */
export const STEP_PADDING = { x: 10, y: 8 };

/** From a cycle's last step to its first. It runs `offset` from the boxes, which give up `margin`. */
export const RETURN_PATH = { margin: 32, offset: 24, strokeWidth: 5, cornerRadius: 14, badgeSize: 28 };

/** Props for small text in a bar, a pin or a grid, which has no room to grow by more than a fifth. */
export const barText = {
  maxFontSizeMultiplier: 1.2,
  className: "web:text-[length:min(0.75rem,14px)] web:leading-[16px]",
};

import { PAPER_COLOR } from '@dutyline/core';
import { COLOR, STATUS_COLOR } from './theme';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColors, surfaceColors) {
  const ratios = textColors.flatMap((text) =>
    surfaceColors.map((surface) => (getLuminance(text) + 0.05) / (getLuminance(surface) + 0.05)),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

const ACCENT_COLORS = [COLOR.accent, COLOR.success, COLOR.warning, COLOR.error, ...Object.values(STATUS_COLOR)];

it('gives every text colour a contrast of 4.5 on the dark surfaces', () => {
  expect(
    getLowestContrast(
      [COLOR.text, COLOR.secondaryText, ...ACCENT_COLORS],
      [COLOR.background, COLOR.card, COLOR.raised],
    ),
  ).toBeGreaterThanOrEqual(4.5);
});

it('gives inverse text a contrast of 4.5 on every fill', () => {
  expect(getLowestContrast([COLOR.inverseText], [...ACCENT_COLORS, COLOR.stale])).toBeGreaterThanOrEqual(4.5);
});

it('gives paper text a contrast of 4.5', () => {
  expect(
    getLowestContrast([PAPER_COLOR.text, PAPER_COLOR.secondaryText], [PAPER_COLOR.background, PAPER_COLOR.raised]),
  ).toBeGreaterThanOrEqual(4.5);
});

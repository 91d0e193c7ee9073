/** Black on white, for the officer's view in daylight and for PDFs. */
export const PAPER_COLOR = {
  background: '#FFFFFF',
  raised: '#EEF0F2',
  border: '#C9CED4',
  text: '#111111',
  secondaryText: '#555C66',
} as const;

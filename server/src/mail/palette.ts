/** The app's colour tokens that mail and documents use. */
export const PALETTE = {
  brand: '#0B63D6',
  brandTint: '#EAF3FF',
  background: '#F5F6F8',
  border: '#E3E5EA',
  strongBorder: '#C4C8D0',
  mutedText: '#5B616E',
  text: '#14171C',
  white: '#FFFFFF',
} as const;

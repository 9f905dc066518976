/** Theme colour names for the tinted surfaces: badges, banners and icon tiles. */
export const TONE_COLORS = {
  primary: { fill: 'primaryTint', content: 'primary' },
  gold: { fill: 'goldTint', content: 'goldText' },
  danger: { fill: 'dangerTint', content: 'danger' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 10, card: 14, feature: 20, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  iconTile: 40,
  iconSmall: 16,
  icon: 22,
  iconLarge: 28,
  maxContentWidth: 640,
};

export const opacity = { pressed: 0.65, disabled: 0.45, scrim: 0.5 };

/** Colours that are the same in both themes: the feature card, QR codes and the camera view. */
export const fixedColors = {
  featureStart: '#0d2818',
  featureEnd: '#1a5c2e',
  onFeature: '#ffffff',
  onFeatureMuted: '#d5e8da',
  featureGold: '#e0c480',
  featureButton: '#f8f4ea',
  qrForeground: '#0d2818',
  qrBackground: '#ffffff',
  scrim: '#000000',
  gold: '#c9a96e',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#f8f4ea',
  card: '#fffdf8',
  border: '#e3dccb',
  text: '#1a1a2e',
  textMuted: '#5f6070',
  primary: '#1a5c2e',
  onPrimary: '#ffffff',
  primaryTint: '#e8f5e9',
  primarySoft: '#9fc9a8',
  goldText: '#7a5900',
  goldTint: '#f7ebcb',
  danger: '#b3261e',
  dangerTint: '#fbe9e7',
};

export const darkColors = {
  ...fixedColors,
  background: '#1a1a2e',
  card: '#252545',
  border: '#3a3a5c',
  text: '#e8e8e8',
  textMuted: '#a0a0c0',
  primary: '#5cbf82',
  onPrimary: '#0d2818',
  primaryTint: '#1a3a2e',
  primarySoft: '#36724f',
  goldText: '#e0c480',
  goldTint: '#3d3528',
  danger: '#ff9c94',
  dangerTint: '#47262e',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 48 } as const;

export const radii = { input: 8, button: 12, card: 16, full: 999 } as const;

export const sizes = {
  screenMargin: 24,
  touchTarget: 44,
  buttonHeight: 50,
  headerHeight: 50,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(20, 32, 26, 0.06)',
  floating: '0 4px 12px rgba(4, 9, 11, 0.28)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.5 } as const;

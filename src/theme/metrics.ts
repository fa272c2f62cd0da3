export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { bar: 4, badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  tile: 40,
  touchTarget: 44,
  field: 48,
  button: 52,
  floatingButton: 56,
} as const;

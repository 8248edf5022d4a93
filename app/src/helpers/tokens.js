/** The values of LOOK.md. They feed nativewind (`bg-surface`, `rounded-card`), Paper and `useColors`. */
export const PALETTES = {
  light: {
    primary: '#0C3F44',
    onPrimary: '#FFFFFF',
    tint: '#DDEAED',
    onTint: '#214F53',
    surface: '#FFFFFF',
    quiet: '#F0F0F0',
    field: '#F7FAFC',
    fieldBorder: '#E2E8F0',
    hairline: '#EFEFEF',
    heading: '#1A202C',
    body: '#333333',
    secondary: '#666666',
    idle: '#757575',
    error: '#C53030',
    success: '#1B6E45',
    warning: '#FFF4D6',
    onWarning: '#6B4A00',
    star: '#FFD700',
    liked: '#FF4444',
    seen: '#0B7FD4',
    mapLand: '#F6F5EF',
    mapWater: '#CFE3E8',
  },
  dark: {
    primary: '#8FD3D6',
    onPrimary: '#062528',
    tint: '#17383C',
    onTint: '#CFE9EB',
    surface: '#101617',
    quiet: '#222A2C',
    field: '#182022',
    fieldBorder: '#364245',
    hairline: '#222A2C',
    heading: '#F4F7F7',
    body: '#DDE3E4',
    secondary: '#A3AFB1',
    idle: '#909C9E',
    error: '#FF9A94',
    success: '#7FD6A4',
    warning: '#3A2E0B',
    onWarning: '#FFE19A',
    star: '#FFD700',
    liked: '#FF4444',
    seen: '#53BDEB',
    mapLand: '#1B2325',
    mapWater: '#0C2A30',
  },
};

/** Inks that tell people apart, in avatars and group chats. Each is readable on `surface`, `quiet` and its own wash. */
export const PERSON_INKS = {
  light: ['#0F5F66', '#9A4210', '#2F6226', '#A02F4F', '#1F5699', '#725200'],
  dark: ['#8FD3D6', '#F5B48A', '#A5D69A', '#F5A3B8', '#9CC4F5', '#E6CB7A'],
};

export const RADII = { field: 8, card: 12, sheet: 20 };

export const TYPE = {
  meta: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  title: { fontSize: 16, lineHeight: 22 },
  header: { fontSize: 18, lineHeight: 24 },
  heading: { fontSize: 26, lineHeight: 32 },
};

/** The widest that the app's one column grows. */
export const COLUMN_WIDTH = 560;

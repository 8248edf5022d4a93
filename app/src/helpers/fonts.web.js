const fontFamily = 'Inter, system-ui, sans-serif';

export const FONTS = { regular: { fontFamily }, bold: { fontFamily, fontWeight: '600' } };

/** The page's own style sheet fetches the fonts, and text shows in the system's until they arrive. */
export const loadFonts = async () => {};

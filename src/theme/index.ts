export * from './colors';
export * from './images';
export * from './layout';
export * from './typography';
export * from './useAppFonts';

export { BRAND_COLORS, NIGHT_COLORS } from './colors';
export * from './metrics';
export * from './theme';
export * from './typography';

export { palette } from './palette';
export {
  GUTTER,
  LARGE_TEXT,
  PAGE_MAX_WIDTH,
  radius,
  space,
  TOUCH_TARGET,
} from './metrics';
export { fonts, textStyles, type TextVariant } from './textStyles';

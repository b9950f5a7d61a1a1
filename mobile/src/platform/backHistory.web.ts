import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../navigation/routes';

/**
 * Makes the browser's back button go back a screen. The address never changes,
 * because paths such as /gold belong to the API.
 */
export const backHistory: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../navigation/routes';

/** A phone's back button needs no linking. */
export const backHistory: LinkingOptions<StackRoutes> | undefined = undefined;

import type { LinkingOptions } from '@react-navigation/native';

/** Phones have their own way back, and the app has no links into it. */
export const browserHistory: LinkingOptions<ReactNavigation.RootParamList> | undefined = undefined;

import { StackActions, useNavigation } from '@react-navigation/native';

type TabTarget = NonNullable<ReactNavigation.RootParamList['Tabs']>;

/** Returns a function that closes whatever is above the tabs and shows one: `openTab({ screen: 'Items' })`. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (target: TabTarget) => navigation.dispatch(StackActions.popTo('Tabs', target));
}

import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The parameters of each screen. A feature adds its own by augmenting this interface. */
export interface RouteParams {
  Tabs: { screen: string; params?: object } | undefined;
}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };
export type AppNavigation = NativeStackNavigationProp<ParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as RouteParams[Name];
}

/** Opens a route that a feature's description names, where its parameters have no static type. */
export function openRoute(navigation: AppNavigation, name: RouteName, params?: object): void {
  navigation.dispatch(CommonActions.navigate(name, params));
}

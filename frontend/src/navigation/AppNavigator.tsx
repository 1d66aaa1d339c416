import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as Linking from 'expo-linking';
import { useMemo } from 'react';
import { Portal, useTheme } from 'react-native-paper';

import { OverlayLayer } from '../components/common/OverlayLayer';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { listContributions, screens } from '../features/registry';
import { Slot } from '../features/Slot';
import type { AppTheme } from '../styles/theme';
import type { Role } from '../utils/roles';
import type { ParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ParamList>();
const Tab = createBottomTabNavigator();

let isLaunchUrlUsed = false;

/** Returns the link that launched the app once, so that switching organization does not reopen it. */
async function takeLaunchUrl(): Promise<string | null> {
  if (isLaunchUrlUsed) return null;
  isLaunchUrlUsed = true;
  return Linking.getInitialURL();
}

function listScreens(role: Role) {
  return screens.filter((screen) => screen.roles.includes(role));
}

function createLinking(role: Role): LinkingOptions<ParamList> {
  const toPaths = (routes: { name: string; path: string }[]) =>
    Object.fromEntries(routes.map(({ name, path }) => [name, path]));
  const tabs = { screens: toPaths(listContributions('tabs', role)) };
  return {
    prefixes: [Linking.createURL('/')],
    getInitialURL: takeLaunchUrl,
    config: { initialRouteName: 'Tabs', screens: { Tabs: tabs, ...toPaths(listScreens(role)) } },
  } as LinkingOptions<ParamList>;
}

function TabNavigator() {
  const tabs = listContributions('tabs', useWorkspace().role);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const { role } = useWorkspace();
  const theme = useTheme<AppTheme>();
  const linking = useMemo(() => createLinking(role), [role]);
  return (
    <NavigationContainer theme={theme.navigation} linking={linking}>
      {/* Sheets render in this host, so that they keep the store and the navigation. */}
      <Portal.Host>
        <OverlayLayer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {listScreens(role).map(({ name, getComponent }) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
                getId={({ params }) => (params as { id?: string } | undefined)?.id}
              />
            ))}
          </Stack.Navigator>
        </OverlayLayer>
        <Slot name="background" props={{}} />
      </Portal.Host>
    </NavigationContainer>
  );
}

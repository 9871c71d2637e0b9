import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ReactElement } from "react";
import appConfig from "../../app.json";
import { cancelDialogRequest } from "../components/modals/modal-store";
import { palettes } from "../theme/tokens";
import type { RouteName, RouteParams } from "./routes";
import { ScreenLayout } from "./screen-layout";
import { SCREENS, type ScreenDefinition } from "./screens";

const Stack = createNativeStackNavigator<RouteParams>();
const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];

// Gives each screen an address on the desktop, for back and reload. The phone app has no URL scheme.
const LINKING: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: {
    initialRouteName: "CaseLibrary",
    screens: Object.fromEntries(ROUTE_NAMES.map((name) => [name, SCREENS[name].path])),
  },
};

function renderScreen<Name extends RouteName>(name: Name): ReactElement {
  const { component, surface }: ScreenDefinition<Name> = SCREENS[name];
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={({ children }) => <ScreenLayout surface={surface}>{children}</ScreenLayout>}
      options={{
        contentStyle: { backgroundColor: palettes[surface].background },
        statusBarStyle: surface === "dark" ? "light" : "dark",
      }}
    />
  );
}

export function AppNavigator(): ReactElement {
  // The modal store outlives the screens when Android re-creates the activity.
  useEffect(() => cancelDialogRequest, []);

  return (
    <NavigationContainer linking={LINKING} documentTitle={{ formatter: () => appConfig.displayName }}>
      {/* From iOS 26 the back swipe starts anywhere by default, and would take the canvas's drags. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {ROUTE_NAMES.map(renderScreen)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

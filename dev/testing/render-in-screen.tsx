import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { PreferencesProvider } from "../../src/core/preferences/preferences-provider";
import type { AppServices } from "../../src/core/services/app-services";
import { ServicesContext } from "../../src/core/services/services-context";
import type { AppStorage } from "../../src/core/storage/app-storage";
import { StorageContext } from "../../src/core/storage/storage-context";
import { ScreenLayout } from "../../src/navigation/screen-layout";
import { startApp } from "../../src/start-app";
import { createTestStorage } from "./create-test-storage";
import { createTestServices } from "./render-app";

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen, on the dark surface, under the app's providers. */
export async function renderInScreen(
  element: ReactElement,
  serviceOverrides: Partial<AppServices> = {},
): Promise<AppStorage> {
  const services = { ...createTestServices(await createTestStorage()), ...serviceOverrides };
  const startup = await startApp(services);
  if (!startup.ok) throw startup.error;
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={startup.i18n}>
        <StorageContext value={startup.storage}>
          <QueryClientProvider client={startup.queryClient}>
            <PreferencesProvider initialPreferences={startup.preferences}>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test">
                    {() => <ScreenLayout surface="dark">{element}</ScreenLayout>}
                  </Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </PreferencesProvider>
          </QueryClientProvider>
        </StorageContext>
      </I18nextProvider>
    </ServicesContext>,
  );
  return startup.storage;
}

import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastOutlet } from "./components/toast";
import { PreferencesProvider } from "./core/preferences/preferences-provider";
import type { AppServices } from "./core/services/app-services";
import { ServicesContext, useServices } from "./core/services/services-context";
import { StorageContext } from "./core/storage/storage-context";
import { RestartContext } from "./features/recovery/hooks/restart-context";
import { RecoveryScreen } from "./features/recovery/screens/recovery-screen";
import { AppNavigator } from "./navigation/app-navigator";
import { startApp, type StartupResult } from "./start-app";
import { palettes } from "./theme/tokens";

function StartedApp({ startup }: { startup: StartupResult & { ok: true } }): ReactElement {
  const { DialogHost } = useServices();
  return (
    <StorageContext value={startup.storage}>
      <QueryClientProvider client={startup.queryClient}>
        <PreferencesProvider initialPreferences={startup.preferences}>
          <AppNavigator />
          <DialogHost />
        </PreferencesProvider>
      </QueryClientProvider>
    </StorageContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (startup === null) void startApp(services).then(setStartup);
  }, [services, startup]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <ServicesContext value={services}>
        {startup && (
          <I18nextProvider i18n={startup.i18n}>
            <RestartContext value={() => setStartup(null)}>
              {startup.ok ? <StartedApp startup={startup} /> : <RecoveryScreen error={startup.error} />}
            </RestartContext>
            <ToastOutlet />
          </I18nextProvider>
        )}
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: palettes.light.background } });

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from '@/components/ui';
import { InvitationRedirect } from '@/features/members/components/invitation-redirect';
import { queryClient } from '@/lib/api/query-client';
import { i18n } from '@/lib/i18n';
import { useLiveHome } from '@/lib/realtime/use-live-home';
import { usePush } from '@/lib/use-push';
import { CrashScreen } from '@/navigation/crash-screen';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/root-navigator';
import { useNavigationTheme } from '@/navigation/use-navigation-theme';
import { useSession } from '@/stores/session-store';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

function Content() {
  const theme = useNavigationTheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = useSession(session => session.restored) && (fontsLoaded || fontError !== null);
  useLiveHome();
  usePush();

  useEffect(() => {
    if (ready)
      hideSplash();
  }, [ready]);

  return ready && (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <KitProvider>
        <RootNavigator />
        <InvitationRedirect />
      </KitProvider>
    </NavigationContainer>
  );
}

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplash()}>
                <Content />
              </ErrorBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

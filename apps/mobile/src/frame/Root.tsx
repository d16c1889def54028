import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Provider } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { store } from '@/core/store';
import { HiddenPages } from '@/device/hiddenPage/HiddenPages';
import { usePreferenceValue } from '@/records/preferences';
import { appearance } from '@/runtime/settings';
import { DoubleTapCover } from '@/ui/controls/DoubleTapCover';
import { DialogHost } from '@/ui/dialogs/DialogHost';
import { UrgentHost } from '@/ui/dialogs/UrgentHost';
import { NoticeHost } from '@/ui/notices/NoticeHost';
import { palettes } from '@/ui/theme/palette';
import { EmptyState } from '@/ui/display/states';
import { SchemeContext, useColors } from '@/ui/theme';
import { ActivityBars } from './ActivityBars';
import { finishLaunch, prepareLaunch } from './launch';

void SplashScreen.preventAutoHideAsync();

// Android mounts the app again in a live process, where a transfer or a recording may be running.
let prepared: Promise<void> | undefined;
let finished = false;

function Surroundings({ children }: { children: ReactNode }): ReactElement {
  const chosen = usePreferenceValue(appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;

  // So that the system's own pickers and sheets follow the override too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  return (
    <Provider store={store}>
      <SchemeContext value={scheme}>
        <GestureHandlerRootView
          style={{ flex: 1, overflow: 'hidden', backgroundColor: palettes[scheme].page }}
        >
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <BottomSheetModalProvider>
            {children}
            <DialogHost />
          </BottomSheetModalProvider>
          <NoticeHost />
          <UrgentHost />
          <DoubleTapCover />
          <HiddenPages />
        </GestureHandlerRootView>
      </SchemeContext>
    </Provider>
  );
}

function Screens(): ReactElement {
  const { page } = useColors();
  useEffect(() => {
    SplashScreen.hide();
    if (!finished) finishLaunch();
    finished = true;
  }, []);
  return (
    <ActivityBars>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: page },
          // From iOS 26 a swipe anywhere would go back, and take over sliders, charts and dials.
          fullScreenGestureEnabled: false,
        }}
      />
    </ActivityBars>
  );
}

export function Root(): ReactElement | null {
  const [stage, setStage] = useState<'starting' | 'elsewhere' | 'ready'>('starting');
  useEffect(() => {
    prepared ??= prepareLaunch(() => setStage('elsewhere'));
    void prepared.then(() => setStage('ready'));
  }, []);
  if (stage === 'starting') return null;
  return (
    <Surroundings key={stage}>
      {stage === 'ready' ? (
        <Screens />
      ) : (
        <EmptyState
          icon="browsers-outline"
          title="Toolkit is open in another tab"
          message="Close that tab, and it opens here."
        />
      )}
    </Surroundings>
  );
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardDetailScreen } from '../features/cards/screens/CardDetailScreen';
import { NewCardScreen } from '../features/cards/screens/NewCardScreen';
import { ReplacePhotoScreen } from '../features/cards/screens/ReplacePhotoScreen';
import { ReplaceSoundScreen } from '../features/cards/screens/ReplaceSoundScreen';
import { ChildHomeScreen } from '../features/home/screens/ChildHomeScreen';
import { WelcomeScreen } from '../features/home/screens/WelcomeScreen';
import { LibraryScreen } from '../features/library/screens/LibraryScreen';
import { InitialSyncScreen } from '../features/pairing/screens/InitialSyncScreen';
import { PairingScreen } from '../features/pairing/screens/PairingScreen';
import { AddCardsScreen } from '../features/scenes/screens/AddCardsScreen';
import { SceneEditorScreen } from '../features/scenes/screens/SceneEditorScreen';
import { ScenesScreen } from '../features/scenes/screens/ScenesScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { ChildSettingsScreen } from '../features/settings/screens/ChildSettingsScreen';
import { useCompanionState } from '../features/common/hooks/useApp';
import { withdrawUndo } from '../features/common/hooks/useAttempt';
import { ChildContext } from '../features/common/hooks/useChild';
import { useTheme } from '../theme';
import type { Routes } from './routes';

const { Navigator, Group, Screen } = createNativeStackNavigator<Routes>();

/** From iOS 26 a swipe anywhere goes back, so a drifting thumb would cut a recording. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function HomeScreen(): ReactNode {
  const child = useContext(ChildContext);
  return child ? <ChildHomeScreen key={child.id} /> : <WelcomeScreen />;
}

export function AppNavigator(): ReactNode {
  const { i18n } = useTranslation();
  const { dark, colours } = useTheme();
  const child = useCompanionState(({ children, currentChildId }) =>
    children.find(({ id }) => id === currentChildId)
  );
  useEffect(() => withdrawUndo, [child]);
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colours.canvas },
  };
  return (
    <ChildContext value={child}>
      <NavigationContainer theme={theme} direction={i18n.dir()}>
        <Navigator screenOptions={{ headerShown: false }}>
          <Screen name="Home" component={HomeScreen} />
          <Screen name="Pairing" component={PairingScreen} />
          <Screen name="About" component={AboutScreen} />
          {child && (
            // These close when the child changes, so that no edit can land on the wrong one.
            <Group navigationKey={child.id}>
              <Screen name="InitialSync" component={InitialSyncScreen} />
              <Screen name="Library" component={LibraryScreen} />
              <Screen name="NewCard" component={NewCardScreen} options={EDGE_SWIPE_ONLY} />
              <Screen name="CardDetail" component={CardDetailScreen} />
              <Screen name="ReplacePhoto" component={ReplacePhotoScreen} />
              <Screen
                name="ReplaceSound"
                component={ReplaceSoundScreen}
                options={EDGE_SWIPE_ONLY}
              />
              <Screen name="Scenes" component={ScenesScreen} />
              <Screen name="SceneEditor" component={SceneEditorScreen} />
              <Screen name="AddCards" component={AddCardsScreen} />
              <Screen name="ChildSettings" component={ChildSettingsScreen} />
            </Group>
          )}
        </Navigator>
      </NavigationContainer>
    </ChildContext>
  );
}

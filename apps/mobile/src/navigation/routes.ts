import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Pairing: undefined;
  About: undefined;
  InitialSync: undefined;
  Library: undefined;
  /** With `newIn`, a card for those scenes was asked for while another is unfinished. */
  NewCard: { newIn?: string[] } | undefined;
  CardDetail: { cardId: string };
  ReplacePhoto: { cardId: string };
  ReplaceSound: { cardId: string };
  Scenes: undefined;
  SceneEditor: { sceneId: string };
  AddCards: { sceneId: string };
  ChildSettings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

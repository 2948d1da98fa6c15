import { liveCard, liveScene, liveScenes, type Card, type Scene } from '@cardlark/protocol';
import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Child, ChildState } from '../../../sync/types';

export const ChildContext = createContext<Child | undefined>(undefined);

/** The current child. Screens that call this are mounted only while there is one. */
export function useChild(): Child {
  const child = useContext(ChildContext);
  if (!child) throw new Error('No child is paired');
  return child;
}

/** Draws again only when the slice, or one of its entries, has changed. */
export function useStateOf<Slice>(child: Child, select: (state: ChildState) => Slice): Slice {
  return useStore(child.store, useShallow(select));
}

export function useChildState<Slice>(select: (state: ChildState) => Slice): Slice {
  return useStateOf(useChild(), select);
}

export function useChildName(): string {
  return useChildState((state) => state.name);
}

export function useCard(cardId: string): Card | undefined {
  return useChildState(({ library }) => liveCard(library, cardId));
}

export function useScene(sceneId: string | null): Scene | undefined {
  return useChildState(({ library }) => liveScene(library, sceneId));
}

export function useScenes(): Scene[] {
  return useChildState(({ library }) => liveScenes(library));
}

/** Null while the file is on its way. It is then fetched ahead of the rest. */
export function useMediaPath(hash: string | null | undefined): string | null {
  const { media } = useChild();
  const path = useChildState(() => (hash ? media.path(hash) : null));
  useEffect(() => (hash && !path ? media.hurry(hash) : undefined), [media, hash, path]);
  return path;
}

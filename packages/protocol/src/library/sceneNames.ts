import { LIMITS } from '../limits';
import { isSceneNameTaken } from './queries';
import type { Library } from './records';
import { freeName, textProblem, type TextProblem } from './text';

export type SceneNameProblem = TextProblem | 'taken';

export function sceneNameProblem(
  library: Library,
  typed: string,
  ownId?: string
): SceneNameProblem | null {
  return (
    textProblem(typed, LIMITS.nameLength) ??
    (isSceneNameTaken(library, typed, ownId) ? 'taken' : null)
  );
}

export function freeSceneName(library: Library, name: string, ownId?: string): string {
  return freeName(name, (candidate) => isSceneNameTaken(library, candidate, ownId));
}

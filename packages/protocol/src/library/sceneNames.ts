import { LIMITS } from '../limits';
import { isSceneNameTaken } from './queries';
import type { Library } from './records';
import { cutText, textProblem, type TextProblem } from './text';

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

/** The name itself if it is free, and otherwise "Park 2", "Park 3" and so on. */
export function freeSceneName(library: Library, name: string, ownId?: string): string {
  let candidate = name;
  for (let number = 2; isSceneNameTaken(library, candidate, ownId); number++) {
    const suffix = ` ${number}`;
    candidate = cutText(name, LIMITS.nameLength - suffix.length) + suffix;
  }
  return candidate;
}

import type { SceneNameProblem } from '@cardlark/protocol';

/** `gone`: the card or scene has been deleted meanwhile. */
export type EditProblem =
  SceneNameProblem | 'gone' | 'tooManyCards' | 'tooManyScenes' | 'tooLarge' | 'notEmpty';

export class EditError extends Error {
  constructor(readonly reason: EditProblem) {
    super(`The edit was refused: ${reason}`);
  }
}

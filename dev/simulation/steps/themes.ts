/** Steps that a run takes far more often, to reach states that chance alone seldom finds. */
export const THEMES: Record<string, readonly string[]> = {
  mixed: [],
  faults: ['makes a card', 'app killed', 'device killed', 'phone full', 'link cut', 'unpairs'],
  'full device': ['makes a card', 'deletes a card', 'deletes a scene'],
  overtaking: ['makes a card', 'makes a scene', 'deletes a scene', 'moves a card', 'swipes'],
  'hidden edits': [
    'adds cards to a scene',
    'takes a card out of a scene',
    'deletes a scene',
    'swipes',
  ],
  revivals: [
    'deletes a card',
    'replaces a file',
    'renames a card',
    'all apps closed',
    'leaves or returns',
  ],
  quarrels: ['renames a card', 'moves a card', 'dismisses a notice', 'all meet', 'all part'],
};

/** In these, the queue is stuck behind media from the start, while pulls go on. */
export const CRAMPED_THEMES = ['full device', 'hidden edits'];

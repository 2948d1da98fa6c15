import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { Launch } from '../launch';
import './systemScreen.css';

/** Covers the app with one of the system's screens until that answers. Escape answers null. */
export function showScreen<Answer>(
  launch: Launch,
  name: string,
  render: (answer: (answer: Answer | null) => void) => ReactNode
): Promise<Answer | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-screen';
  dialog.ariaLabel = name;
  dialog.showModal();
  const root = createRoot(dialog);
  const stopWatching = launch.onKilled(() => dialog.close());
  let given: Answer | null = null;

  root.render(
    render((answer) => {
      given = answer;
      dialog.close();
    })
  );

  return new Promise((resolve) => {
    dialog.onclose = () => {
      stopWatching();
      root.unmount();
      dialog.remove();
      resolve(given);
    };
  });
}

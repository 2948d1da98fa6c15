import { createRoot } from 'react-dom/client';
import { Page } from './components/Page';
import { openWorkbench } from './model/openWorkbench';
import type { PhoneSeat } from './model/phoneSeat';
import { scriptApi, type ScriptApi } from './model/scriptApi';
import './page.css';

declare global {
  interface Window {
    workbench: ScriptApi;
    phoneSeat(name: string): PhoneSeat;
  }
}

const opening = openWorkbench(new URLSearchParams(location.search));
window.workbench = scriptApi(opening);

const bench = await opening;
window.phoneSeat = (name) => bench.phone(name);
createRoot(document.getElementById('root') as HTMLElement).render(<Page bench={bench} />);

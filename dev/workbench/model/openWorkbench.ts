import { del, get, set } from 'idb-keyval';
import { PROFILES, type ProfileName } from '../../radio/profiles';
import { sampleLibrary } from '../samples/libraries';
import { Workbench, type SavedWorkbench } from './workbench';

const KEY = 'cardlark-workbench';
const SAVE_AFTER_MS = 100;
/** A large library is saved less often, so that saving takes no more than this share of the time. */
const SAVING_SHARE = 0.05;

let keeping = false;

export async function openWorkbench(query: URLSearchParams): Promise<Workbench> {
  const radio = query.get('radio');
  const locale = query.get('locale');
  if (radio && !Object.hasOwn(PROFILES, radio))
    throw new Error(`There is no radio profile "${radio}"`);

  const empty = query.has('empty');
  const saved = empty ? undefined : await get<SavedWorkbench>(KEY);
  const fresh = { settings: { language: 'en', textScale: 1, width: 390 } };
  const phones = saved?.phones ?? (empty ? [fresh, fresh] : [fresh]);
  for (const { settings } of phones) settings.language = locale ?? settings.language;
  const profile = (radio as ProfileName | null) ?? saved?.profile ?? 'typical';
  const bench = new Workbench({ profile, phones, children: saved?.children ?? [] });
  if (empty) return bench;

  if (!saved) await bench.addChild('Sam', sampleLibrary(40));
  for (const child of bench.children) if (child.state.caregivers.size === 0) child.showCode();
  keep(bench);
  return bench;
}

export async function resetWorkbench(): Promise<void> {
  const stored = keeping;
  keeping = false;
  if (stored) await del(KEY);
  location.reload();
}

function keep(bench: Workbench): void {
  keeping = true;
  let due = false;
  let delay = SAVE_AFTER_MS;
  bench.changes.add(() => {
    if (due) return;
    due = true;
    setTimeout(() => {
      const start = performance.now();
      due = false;
      if (keeping) void set(KEY, bench.snapshot());
      delay = Math.max(SAVE_AFTER_MS, (performance.now() - start) / SAVING_SHARE);
    }, delay);
  });
}

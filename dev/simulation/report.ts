import type { Counts, Failure } from './journal';

/** The start of an id or a hash is enough to follow it through a history. */
function shortened(text: string): string {
  return text.replace(/\b([0-9a-f]{4})([0-9a-f]{60}|[0-9a-f]{4}-[0-9a-f-]{27})\b/g, '#$1');
}

export function describeFailure(
  seed: number,
  { check, detail, history }: Failure,
  lines: number
): string {
  return shortened(
    [
      `Seed ${seed} broke "${check}": ${detail}`,
      ...history.slice(-lines),
      `Replay it, with its whole history: npm run sim -- --seed ${seed} --runs 1\n`,
    ].join('\n')
  );
}

/** Counts are named "group: item". Each group gets a line. */
export function describeCounts(counts: Counts): string {
  const groups = new Map<string, string[]>();
  for (const name of Object.keys(counts).sort()) {
    const [group = '', ...item] = name.split(': ');
    groups.set(group, [...(groups.get(group) ?? []), `${item.join(': ')} ${counts[name]}`]);
  }
  return [...groups].map(([group, items]) => `${group}: ${items.join(', ')}`).join('\n');
}

import type { Files } from '@cardlark/mobile/src/platform/files';
import { sleep, type Clock } from '@cardlark/protocol';

/** Files whose calls take time, so that frames and edits can come between them. */
export function slowFiles(files: Files, clock: Clock, delayMs: () => number): Files {
  function slow<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>
  ): typeof call {
    return (...args) => sleep(clock, delayMs()).then(() => call(...args));
  }
  return {
    ...files,
    list: slow(files.list),
    size: slow(files.size),
    read: slow(files.read),
    append: slow(files.append),
    move: slow(files.move),
    copy: slow(files.copy),
    remove: slow(files.remove),
    hasRoom: slow(files.hasRoom),
  };
}

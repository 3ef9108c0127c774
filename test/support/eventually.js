import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing. The wait is in real time, whatever clock the app is on. */
export async function eventually(check, between = () => sleep(25)) {
  const giveUpAt = performance.now() + 20_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
      await between();
    }
  }
}

/** Random steps of a life with the diary. Each is one transaction at most. */
import * as fc from 'fast-check';
import { Refusal } from '../../diary/Refusal.js';
import { MIN, away, dwell } from './samples.js';
import { person } from './testDiary.js';

const POINTS = [0, 60, 130, 400, 1500, 30_000, 3_000_000].map((metres) => away(metres));
const PEOPLE = ['Ada', 'Bo', 'Cy'].map((name) => person(name));
const KINDS = {
  dwell: 12,
  lateDwell: 3,
  silence: 2,
  pause: 1,
  resume: 3,
  tidy: 1,
  restart: 2,
  add: 4,
  start: 2,
  end: 2,
  tag: 5,
  untag: 1,
  note: 1,
  merge: 3,
  mergePlaces: 1,
  remove: 2,
};

export const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(KINDS).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) })),
  ),
  pick: fc.nat(1000),
  minutes: fc.integer({ min: 1, max: 30 }),
});

export const stepMs = ({ kind, minutes }) =>
  MIN * minutes * ({ dwell: 1, lateDwell: 1, silence: 60, add: 2 }[kind] ?? 0.1);

/** Returns false if the diary refused the step. */
export async function takeStep({ diary, clock, stays }, step) {
  const { kind, pick, minutes } = step;
  const fromAt = clock.now;
  clock.now += stepMs(step);
  const point = POINTS[pick % POINTS.length];
  const all = await stays();
  const stay = all.at(-1 - (pick % Math.min(4, all.length)));
  const shiftMs = (minutes - 15) * MIN;
  const someone = PEOPLE[minutes % PEOPLE.length];
  const steps = {
    dwell: () => diary.record(dwell(point, fromAt, clock.now)),
    lateDwell: () => diary.record(dwell(point, fromAt - 90 * MIN, clock.now).reverse()),
    pause: () => diary.changeSettings({ trackingOn: false }),
    resume: () => diary.changeSettings({ trackingOn: true }),
    tidy: () => diary.tidy(),
    add: () =>
      diary.addStay({
        where: point,
        startAt: fromAt + MIN,
        endAt: fromAt + minutes * MIN,
        people: [someone],
      }),
    ...(stay && {
      start: () => diary.setTimes(stay.id, { startAt: stay.startAt + shiftMs }),
      end: () => diary.setTimes(stay.id, { endAt: (stay.endAt ?? clock.now) + shiftMs }),
      tag: () => diary.changePeople(stay.id, { add: [someone] }),
      untag: () => diary.changePeople(stay.id, { remove: [someone.id] }),
      note: () => diary.setActivity(stay.id, 'note '.repeat(minutes)),
      merge: () => diary.mergeStays(stay.id, minutes % 2 ? 'previous' : 'next'),
      mergePlaces: () => diary.mergePlaces(stay.placeId, all[minutes % all.length].placeId),
      remove: () => diary.deleteStay(stay.id),
    }),
  };
  try {
    await steps[kind]?.();
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

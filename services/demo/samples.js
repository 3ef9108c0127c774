/** What a phone carried through the demo's days would report. */
import { DAY_MS, MINUTE_MS, dayOf, wallAt, wallIn } from '../../diary/localTime.js';
import { DAYS, PLACES } from './world';

const TRIP_MS = 8 * MINUTE_MS;

/** The outings of a day, with wall times. Yesterday is always the first of the seven. @param {string} day @param {string} today */
export function outingsOn(day, today) {
  const daysBack = Math.round((wallAt(today) - wallAt(day)) / DAY_MS);
  return DAYS[(((daysBack - 1) % 7) + 7) % 7].map(([name, from, to, activity = '', contacts = []]) => ({
    place: PLACES[name],
    from: wallAt(day, from),
    to: wallAt(day, to),
    activity,
    contacts,
  }));
}

/** @param {number} wall @param {string} today */
function positionAt(wall, today) {
  const outings = outingsOn(dayOf(wall), today);
  const last = outings.findLast(({ from }) => from <= wall);
  const next = outings.find(({ from }) => from > wall);
  if (last && wall <= last.to) return last.place;
  const { home } = PLACES;
  const isDirect = last && next && next.from - last.to < 4 * TRIP_MS;
  if (isDirect) return between(last.place, next.place, (wall - last.to) / (next.from - last.to));
  if (last && wall < last.to + TRIP_MS) return between(last.place, home, (wall - last.to) / TRIP_MS);
  if (next && wall > next.from - TRIP_MS) return between(next.place, home, (next.from - wall) / TRIP_MS);
  return home;
}

/** @param {import('../../diary/types.js').Point} a @param {import('../../diary/types.js').Point} b @param {number} share */
const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lon: a.lon + (b.lon - a.lon) * share,
});

/** A sample each minute, with a few metres of noise. @param {number} fromAt @param {number} toAt @param {string} today @param {string} timeZone */
export function samplesBetween(fromAt, toAt, today, timeZone) {
  const offsetMs = wallIn(toAt, timeZone) - toAt;
  const samples = [];
  for (let at = Math.ceil(fromAt / MINUTE_MS) * MINUTE_MS; at <= toAt; at += MINUTE_MS) {
    const { lat, lon } = positionAt(at + offsetMs, today);
    samples.push({ lat: lat + Math.sin(at) * 1e-4, lon: lon + Math.cos(at * 3) * 1e-4, accuracyM: 20, at });
  }
  return samples;
}

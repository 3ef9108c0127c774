export const MIN = 60_000;
export const HOME = { lat: 47.3, lon: 9.6 };

/** An instant on Monday 4 May 2026, or `days` later, from a UTC clock time. */
export const at = (clock, days = 0) => Date.parse(`2026-05-04T${clock}Z`) + days * 1440 * MIN;

export const away = (metres, from = HOME) => ({ lat: from.lat + metres / 111_195, lon: from.lon });

export const sample = ({ lat, lon }, when, accuracyM = 15) => ({ lat, lon, accuracyM, at: when });

/** Samples at one point, with both ends included. */
export function dwell(point, fromAt, toAt, everyMs = MIN) {
  const samples = [];
  for (let when = fromAt; when <= toAt; when += everyMs) samples.push(sample(point, when));
  return samples;
}

/** The two samples that confirm a departure. */
export const depart = (point, fromAt) => [
  sample(away(400, point), fromAt + MIN),
  sample(away(800, point), fromAt + 2 * MIN),
];

export const visit = (point, fromAt, toAt) => [...dwell(point, fromAt, toAt), ...depart(point, toAt)];

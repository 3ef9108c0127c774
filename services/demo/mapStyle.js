import { pointAt } from './world';

/** @param {number[][]} metres */
const path = (metres) =>
  metres.map(([eastM, northM]) => pointAt(eastM, northM)).map(({ lon, lat }) => [lon, lat]);

/** @param {string} type @param {unknown} coordinates */
const source = (type, coordinates) => ({ type: 'geojson', data: { type, coordinates } });

const STEPS = Array.from({ length: 41 }, (_, index) => (index - 20) * 220);
const streets = STEPS.flatMap((line) => [
  path(STEPS.map((along) => [along, line + along * 0.12 + Math.sin(along / 700 + line) * 35])),
  path(STEPS.map((along) => [line - along * 0.18 + Math.cos(along / 900 + line) * 35, along])),
]);

/** A drawing of the demo's town, as a MapLibre style that needs no network. @param {boolean} dark */
export const mapStyle = (dark) => ({
  version: 8,
  sources: {
    park: source('Polygon', [
      path([
        [-1050, 520],
        [-380, 600],
        [-440, 1040],
        [-1120, 960],
        [-1050, 520],
      ]),
    ]),
    river: source(
      'LineString',
      path(STEPS.map((eastM) => [eastM, -900 + eastM * 0.25 + Math.sin(eastM / 650) * 170])),
    ),
    streets: source('MultiLineString', streets),
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': dark ? '#241e1a' : '#efe9e0' } },
    {
      id: 'streets',
      type: 'line',
      source: 'streets',
      paint: { 'line-color': dark ? '#3d342d' : '#ffffff', 'line-width': 2 },
    },
    { id: 'park', type: 'fill', source: 'park', paint: { 'fill-color': dark ? '#26351f' : '#cfe3bd' } },
    {
      id: 'river',
      type: 'line',
      source: 'river',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': dark ? '#1e3642' : '#b3d6e6', 'line-width': 9 },
    },
  ],
});

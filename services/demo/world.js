/** The demo's town and people, all invented. */

const ORIGIN = { lat: 52.52, lon: 13.4 };

/** A point in metres east and north of the town's middle. @param {number} eastM @param {number} northM */
export const pointAt = (eastM, northM) => ({
  lat: ORIGIN.lat + northM / 111_195,
  lon: ORIGIN.lon + eastM / 67_660,
});

/** @param {string} label @param {string} street @param {number} eastM @param {number} northM */
const place = (label, street, eastM, northM) => ({
  ...pointAt(eastM, northM),
  label,
  address: `${street}, Exampleton`,
});

export const PLACES = {
  home: place('Home', '12 Sample Grove', -900, -500),
  cafe: place('Café Morgenröte', '14 Specimen Street', -300, 100),
  studio: place('Northlight Studio', '3 Draft Yard', 700, 700),
  noodles: place('Little Noodle Bar', '41 Model Lane', 1100, 150),
  pool: place('Riverside Baths', '1 Pattern Quay', 200, -700),
  park: place('Linden Park', 'Linden Walk', -700, 750),
  market: place('Old Market Hall', '8 Proof Square', 250, -100),
  cinema: place('Lantern Cinema', '27 Sketch Road', -1300, 150),
  library: place('Town Library', '5 Primer Street', 50, 950),
};

export const CONTACTS = [
  'Mira Example',
  'Jonas Sample',
  'Aiko Specimen',
  'Tomás Modelo',
  'Priya Pattern',
  'Zoë Draft',
  'Ольга Пример',
  'Samir Sketch',
  'Lena Muster',
  'Noah Proof',
  'Grandma Ruth',
  'Exampleton Dental',
].map((name, index) => ({
  key: String(index + 1),
  name,
  phones: [`+1 202 555 01${String(index).padStart(2, '0')}`],
}));

/** @typedef {[place: keyof typeof PLACES, from: string, to: string, activity?: string, contacts?: number[]]} Outing */

/** Seven days away from home, which repeat. @type {Outing[][]} */
export const DAYS = [
  [
    ['cafe', '08:05', '08:50', 'Breakfast, and plans for the summer trip', [0]],
    ['studio', '09:10', '12:25', 'Went through the new drawings', [1, 2, 4, 7, 9]],
    ['noodles', '12:35', '13:20', 'Lunch', [1, 2]],
    ['studio', '13:30', '17:40'],
    ['pool', '18:05', '19:10', 'Forty lengths'],
  ],
  [
    ['studio', '08:40', '12:30', 'Model making', [2]],
    ['market', '12:50', '13:25', 'Soup at the corner stall'],
    ['studio', '13:45', '17:15'],
    ['cinema', '19:30', '21:50', 'The lighthouse film. Better than the book.', [0, 3]],
  ],
  [
    ['cafe', '07:55', '08:20'],
    ['studio', '08:45', '16:30', 'Client review', [1, 4]],
    ['library', '16:45', '18:00', 'Old town maps'],
  ],
  [
    ['studio', '09:00', '12:15'],
    ['noodles', '12:25', '13:30', 'Her last day before the move', [6, 1]],
    ['studio', '13:40', '18:05'],
    ['pool', '18:30', '19:25', '', [3]],
  ],
  [
    ['market', '09:40', '10:35', 'Apples, bread and flowers', [0]],
    ['park', '11:00', '13:10', 'Picnic by the pond', [0, 5, 8, 3]],
    ['cafe', '15:00', '16:20', 'Cake and old photographs', [10]],
  ],
  [
    ['park', '08:30', '09:25', 'Morning run', [5]],
    ['library', '14:00', '16:10'],
    ['noodles', '19:00', '20:45', 'Birthday dinner', [0, 3, 5]],
  ],
  [
    ['cafe', '08:10', '08:40', '', [0]],
    ['studio', '09:05', '17:20', 'Planning the week', [1, 2, 4]],
    ['market', '17:40', '18:05'],
  ],
];

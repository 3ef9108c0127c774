/**
 * The diary's vocabulary. Every `…At` is epoch milliseconds.
 *
 * @typedef {{ lat: number, lon: number }} Point
 * @typedef {Point & { accuracyM: number, at: number }} Sample
 * @typedef {string} Day A calendar date, `YYYY-MM-DD`.
 *
 * @typedef {object} Contact An entry of the phone's address book.
 * @property {string} key The phone's id for it, which can change or pass to someone else.
 * @property {string} name
 * @property {string[]} phones
 *
 * @typedef {object} Person Someone in the diary. Name and numbers are a snapshot of their contact.
 * @property {string} id
 * @property {string} contactKey
 * @property {string} name
 * @property {string[]} phones
 * @property {number} hue Picks their colour, and never changes.
 *
 * @typedef {Pick<Person, 'id' | 'name' | 'hue'>} Face
 * @typedef {Face & { meetCount: number, totalMin: number, lastAt: number | null, lastOffsetMin: number }} PersonTotals
 *
 * @typedef {object} Place
 * @property {string} id
 * @property {number} lat
 * @property {number} lon
 * @property {string} label
 * @property {string | null} address
 * @property {'pending' | 'done' | 'failed'} geocodeStatus
 * @property {number} visitCount
 * @property {number} totalMin
 *
 * @typedef {object} Stay A stay with its place and people.
 * @property {string} id
 * @property {string} placeId
 * @property {number} lat
 * @property {number} lon
 * @property {string} label
 * @property {string | null} address
 * @property {number} startAt
 * @property {number | null} endAt Null while ongoing.
 * @property {string} timeZone
 * @property {number} startOffsetMin
 * @property {number} endOffsetMin
 * @property {string} activity
 * @property {'auto' | 'manual'} source
 * @property {0 | 1} estimated Its times rest on a long silence.
 * @property {Face[]} people
 *
 * @typedef {object} Settings
 * @property {boolean} welcomed
 * @property {boolean} trackingOn
 * @property {boolean} inBackground The OS has been asked to deliver samples while the app is closed.
 * @property {string} geocoderUrl
 * @property {string[]} allowed What the user allowed where the platform has no permission for it.
 */
export {};

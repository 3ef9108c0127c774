/**
 * @typedef {(string | number | null)[]} Params
 *
 * @typedef {object} Driver One SQLite connection. It may answer at once or with a promise.
 * @property {(sql: string) => unknown} exec Runs statements that take no parameters.
 * @property {(sql: string, params: Params) => number | Promise<number>} run Answers with the rows changed.
 * @property {(sql: string, params: Params) => any[] | Promise<any[]>} all
 * @property {() => unknown} close
 *
 * @typedef {object} Environment
 * @property {() => number} now
 * @property {() => string} newId
 * @property {() => string} timeZone
 *
 * @typedef {object} Statements
 * @property {(sql: string, ...params: Params) => Promise<number>} run
 * @property {(sql: string, ...params: Params) => Promise<any[]>} all
 * @property {(sql: string, ...params: Params) => Promise<any>} get
 *
 * @typedef {Statements & Environment} Db What commands and queries work with.
 */
export {};

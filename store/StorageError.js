const MESSAGES = {
  full: 'The storage is full, so nothing was saved. Free some space, then try again.',
  damaged: 'The diary file is damaged. It was left as it is.',
  foreign: 'This file is not a diary, or its start is damaged. It was left as it is.',
  newer: 'This diary was written by a newer version of the app. Update the app to open it.',
  busy: 'The diary is in use by another program. Try again in a moment.',
  otherTab: 'The diary is open in another tab. Close that tab, then try again.',
  readOnly: 'The diary file is read-only, so nothing was saved.',
  unreadable:
    'The diary could not be read or written. Nothing was changed. Check free space, then try again.',
};

/** SQLite's own wording, which all three drivers pass on. @type {[RegExp, keyof typeof MESSAGES][]} */
const CAUSES = [
  [/disk is full|quota/i, 'full'],
  [/malformed/i, 'damaged'],
  [/not a database/i, 'foreign'],
  [/is locked/i, 'busy'],
  [/readonly/i, 'readOnly'],
];

/** The diary's file failed. The message is written for the user, and holds none of their data. */
export class StorageError extends Error {
  name = 'StorageError';

  /** @param {keyof typeof MESSAGES} kind @param {unknown} [cause] */
  constructor(kind, cause) {
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }

  /** @param {unknown} error What a driver threw. */
  static from(error) {
    if (error instanceof StorageError) return error;
    return new StorageError(CAUSES.find(([words]) => words.test(String(error)))?.[1] ?? 'unreadable', error);
  }
}

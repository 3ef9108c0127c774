#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { Refusal } from '../diary/Refusal.js';
import { StorageError } from '../store/StorageError.js';
import { replay } from './replay.js';

const USAGE = `Usage: lifelog replay FILE [--db PATH] [--json]

Runs location samples through the diary's recorder and prints the stays that they touch.

  FILE       a JSON array of {lat, lon, accuracyM, at}, or an object with that array as "samples"
  --db PATH  keep the diary in PATH, where later runs continue it (default: in memory)
  --json     print every stay in the diary as JSON, oldest first`;

/** @param {string} message @returns {never} */
function exitWithUsage(message) {
  console.error(`lifelog: ${message}\n\n${USAGE}`);
  process.exit(2);
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { db: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    });
  } catch (error) {
    exitWithUsage(/** @type {Error} */ (error).message.split('. ')[0]);
  }
}

// A reader such as `head` may stop early.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

const { values, positionals } = readArguments();
const [command, file, ...extra] = positionals;
if (values.help) console.log(USAGE);
else if (command !== 'replay')
  exitWithUsage(command ? `There is no command "${command}".` : 'Name a command.');
else if (!file || extra.length > 0) exitWithUsage('replay takes one FILE.');
else if (values.db === '') exitWithUsage('--db needs a path.');
else {
  try {
    await replay(file, values);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof StorageError)) throw error;
    const subject = error instanceof StorageError && values.db ? `${values.db}: ` : '';
    console.error(`lifelog: ${subject}${error.message}`);
    process.exitCode = 1;
  }
}

/** Lives the scripted life in a diary file until it is killed, and acknowledges each step on stdout. */
import { writeSync } from 'node:fs';
import { scriptedLife } from './scriptedLife.js';

const life = await scriptedLife(process.argv[2], Number(process.argv[3]));
for (let count = 0; count < 2000; count++) writeSync(1, `${await life.next()}\n`);

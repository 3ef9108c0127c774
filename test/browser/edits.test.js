import { edits } from '../journeys/edits.js';
import { browserTest } from './browserUser.js';

edits(browserTest);

import { times } from '../journeys/times.js';
import { browserTest } from './browserUser.js';

times(browserTest);

import { people } from '../journeys/people.js';
import { browserTest } from './browserUser.js';

people(browserTest);

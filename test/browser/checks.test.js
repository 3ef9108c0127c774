import { checks } from '../journeys/checks.js';
import { browserTest } from './browserUser.js';

checks(browserTest);

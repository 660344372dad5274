import { company } from './company.js';
import { university } from './university.js';

export const DEMO_PASSWORD = 'mahatta123';
export const DEMO_TIME_ZONE = 'Africa/Cairo';

/**
 * In each, the riders take the first line, which the first supervisor runs. The first rider's stop
 * is over half an hour along it, so a bus is always on its way there.
 */
export const DEMO_ORGANIZATIONS = [university, company];

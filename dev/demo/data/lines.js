import { wayBack } from './routes.js';

// Fixed ids let the demo buses find their lines whatever an admin renames.
const lineId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** The line to the site and, under the next number, the line back. */
export const bothWays = ({ number, route, toSite, fromSite, ...shared }) => [
  { ...shared, ...toSite, id: lineId(number), number, direction: 'to_site', route },
  {
    ...shared,
    ...fromSite,
    id: lineId(number + 1),
    number: number + 1,
    direction: 'from_site',
    route: wayBack(route),
  },
];

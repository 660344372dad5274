import { company } from './data/company.js';
import { DEMO_PASSWORD } from './data/organizations.js';
import { university } from './data/university.js';

const riderRow = ({ story, phone }) => [
  `Rider, ${story}`,
  phone,
  company.riders.find((rider) => rider.story === story).phone,
];

export const describeLogins = () => {
  const [mainRider, ...otherRiders] = university.riders;
  const rows = [
    ['', 'University (Arabic)', 'Company (English)'],
    riderRow(mainRider),
    ['Supervisor', university.supervisors[0].phone, company.supervisors[0].phone],
    ['Admin', university.admin.phone, company.admin.phone],
    ...otherRiders.map(riderRow),
  ];
  const table = rows.map(
    ([who, first, second]) => `  ${who.padEnd(26)}${first.padEnd(22)}${second}`
  );
  return [`Test logins, all with the password ${DEMO_PASSWORD}`, ...table].join('\n');
};

import { DOKKI, MAADI } from './companyRoutes.js';
import { bothWays } from './lines.js';

const MORNING = ['07:00', '08:00'];
const EVENING = ['16:30', '18:00'];

const COLLEAGUES = [
  'Amira Lotfy',
  'Bishoy Magdy',
  'Engy El Shazly',
  'Hany Abdel Maksoud',
  'Mahmoud Ezzat',
  'Mohamed Abdel Rahman El Sharkawy',
  'Nada Helmy',
  'Rania Tawfik',
];

export const company = {
  name: 'Nilebridge Software',
  type: 'company',
  riderType: 'employee',
  locale: 'en',
  payee: 'NILEBRIDGE SOFTWARE',
  paymentNote:
    'Pay at the finance desk (building B, second floor) or deposit to account 7730415 at Al Wadi Bank, then photograph the receipt.',
  rejectionReason:
    'The receipt is for less than the fee. Pay the rest and upload both in one photo.',
  notices: [
    'Please have your boarding pass open before the bus pulls in.',
    'Roadworks at Dokki Square: this week the bus stops outside the metro exit on Tahrir Street.',
  ],
  lines: [
    ...bothWays({
      number: 11,
      route: DOKKI,
      governorate: 'EG-GZ',
      prices: { monthly: 900, semester: 3300 },
      toSite: { name: 'Dokki – Smart Village', departures: MORNING, allDay: true },
      fromSite: { name: 'Smart Village – Dokki', departures: EVENING },
    }),
    ...bothWays({
      number: 21,
      route: MAADI,
      governorate: 'EG-C',
      prices: { monthly: 1150, semester: 4200 },
      toSite: { name: 'Maadi – Smart Village', departures: MORNING },
      fromSite: { name: 'Smart Village – Maadi', departures: EVENING },
    }),
  ],
  admin: { name: 'Dalia Mansour', phone: '01100000003' },
  dispatcher: { name: 'Ragab Metwally', phone: '01100000099' },
  supervisors: [
    { name: 'Tarek Fahmy', phone: '01100000002', lineNumbers: [11, 12] },
    { name: 'Samah Ibrahim', phone: '01100000098', lineNumbers: [21, 22] },
  ],
  riders: [
    { name: 'Laila Mostafa', phone: '01100000001', story: 'active', pickup: 5 },
    { name: 'Sherif Anwar', phone: '01100000004', story: 'no subscription' },
    { name: 'Yasmin Farouk', phone: '01100000005', story: 'awaiting payment' },
    { name: 'Hossam Nabil', phone: '01100000006', story: 'in review' },
    { name: 'Dina Ramzy', phone: '01100000007', story: 'rejected' },
    { name: 'Amr Shawky', phone: '01100000008', story: 'ending in 3 days' },
    { name: 'Heba Galal', phone: '01100000009', story: 'expired' },
    { name: 'Fady Wahba', phone: '01100000010', story: 'cancelled' },
  ],
  otherRiders: [
    { name: 'Walid Sorour', phone: '01100000020', story: 'in review' },
    ...COLLEAGUES.map((name, index) => ({
      name,
      phone: `011000000${30 + index}`,
      story: 'active',
    })),
  ],
};

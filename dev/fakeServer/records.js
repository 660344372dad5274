// One of each record, as the real server gives it. A test changes only what it cares about.

export const idNumber = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const DATE = '2027-02-07';
const instant = (time) => new Date(`${DATE}T${time}+02:00`).toISOString();
const record = (fields) => (changes) => ({ ...fields, ...changes });

export const listOf = (items, extras) => ({ items, next: null, ...extras });

export const CAIRO = { id: idNumber(1), code: 'EG-C', nameAr: 'القاهرة', nameEn: 'Cairo' };
export const GIZA = { id: idNumber(2), code: 'EG-GZ', nameAr: 'الجيزة', nameEn: 'Giza' };
export const ORGANIZATION = { id: idNumber(3), name: 'Delta Gate University', type: 'university' };

export const aUser = record({
  id: idNumber(4),
  name: 'Mona Adel',
  phone: '+201000000001',
  role: 'rider',
  riderType: 'student',
  orgId: ORGANIZATION.id,
  governorateId: CAIRO.id,
  locale: 'en',
  biometricEnabled: false,
  accountCode: '482913',
  busAlertMinutes: 5,
  deletionRequestedAt: null,
  createdAt: instant('06:00'),
  organization: { ...ORGANIZATION, paymentNote: '', utcOffsetMinutes: 120 },
});

export const BADGE = {
  id: idNumber(5),
  name: 'Maadi',
  number: 7,
  color: '#1565C0',
  direction: 'to_site',
};

export const aLine = record({
  ...BADGE,
  orgId: ORGANIZATION.id,
  governorateId: CAIRO.id,
  active: true,
  supervisorIds: [],
  stopCount: 4,
  monthlyPrice: 900,
  currency: 'EGP',
  running: false,
});

export const STOPS = ['Arab Square', 'Basateen', 'Corniche', 'Delta Gate'].map((name, index) => ({
  id: idNumber(10 + index),
  lineId: BADGE.id,
  order: index + 1,
  name,
  lat: 30 + index / 100,
  lng: 31.2,
  scheduledOffsetMin: index * 5,
}));

export const aPlan = record({
  id: idNumber(6),
  lineId: BADGE.id,
  kind: 'monthly',
  price: 900,
  currency: 'EGP',
  durationDays: 30,
});

export const aTrip = record({
  id: idNumber(7),
  lineId: BADGE.id,
  date: DATE,
  departAt: '07:00',
  departsAt: instant('07:00'),
  utcOffsetMinutes: 120,
  status: 'scheduled',
  cancelReason: null,
  busLat: null,
  busLng: null,
  busUpdatedAt: null,
});

export const aStaffTrip = record({ ...aTrip(), line: BADGE, endsBy: null, sharedBy: null });

export const aRunningStaffTrip = record(
  aStaffTrip({
    status: 'running',
    endsBy: instant('10:00'),
    sharedBy: { id: aUser().id, name: aUser().name },
  })
);

export const aLiveTrip = record({
  ...aTrip(),
  heading: null,
  atStopId: null,
  stops: ['07:00', '07:05', '07:10', '07:15'].map((time, index) => ({
    stopId: STOPS[index].id,
    passed: false,
    scheduledAt: instant(time),
    expectedAt: null,
  })),
});

export const aSubscription = record({
  id: idNumber(8),
  userId: aUser().id,
  lineId: BADGE.id,
  planId: aPlan().id,
  pickupStopId: STOPS[2].id,
  dropStopId: STOPS[3].id,
  status: 'active',
  startAt: '2027-02-01',
  endAt: '2027-03-03',
  passToken: 'A-PASS',
  createdAt: instant('06:00'),
  line: BADGE,
  pickupStopName: STOPS[2].name,
  dropStopName: STOPS[3].name,
  planKind: 'monthly',
  receipts: [],
  amountDue: 900,
  currency: 'EGP',
  durationDays: 30,
});

export const aReceipt = record({
  id: idNumber(9),
  subscriptionId: aSubscription().id,
  amount: 900,
  reference: '771204',
  status: 'pending',
  reason: null,
  reviewedBy: null,
  uploadedAt: instant('06:10'),
  amountDue: 900,
  currency: 'EGP',
});

export const aReceiptToReview = record(
  aReceipt({ riderName: 'Omar Fathy', line: BADGE, planKind: 'monthly', renewal: false })
);

export const aRosterEntry = record({
  subscriptionId: idNumber(20),
  userId: idNumber(21),
  name: 'Omar Fathy',
  lineId: BADGE.id,
  status: 'active',
  endAt: '2027-03-03',
  periods: [{ startAt: '2027-02-01', endAt: '2027-03-03' }],
  pickupStopId: STOPS[1].id,
  pickupStopName: STOPS[1].name,
  boardedAt: null,
});

export const anInboxItem = record({
  id: idNumber(22),
  kind: 'notice',
  title: 'Update on Maadi',
  body: 'We leave from gate 2 today.',
  data: { lineId: BADGE.id, tripId: null },
  createdAt: instant('06:30'),
  readAt: null,
  expiresAt: null,
});

export const aNotice = record({
  id: idNumber(23),
  lineId: BADGE.id,
  tripId: null,
  text: 'We leave from gate 2 today.',
  newTime: null,
  createdBy: aUser().id,
  createdAt: instant('06:30'),
});

export const aFingerprintPhone = record({
  id: idNumber(24),
  deviceName: 'Galaxy A15',
  createdAt: instant('06:00'),
  lastUsedAt: instant('06:30'),
});

const PERSON = { id: idNumber(25), name: 'Karim Nabil', phone: '+201000000002' };

export const aSupervisor = record({ ...PERSON, role: 'supervisor' });

export const aDeletionRequest = record({
  ...PERSON,
  requestedAt: instant('06:00'),
  dueDate: '2027-03-09',
});

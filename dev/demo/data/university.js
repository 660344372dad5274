import { bothWays } from './lines.js';
import { HARAM, HELIOPOLIS, NASR_CITY } from './universityRoutes.js';

const MORNING = ['07:00', '08:30', '10:00'];
const AFTERNOON = ['14:30', '16:30', '18:00'];

const CLASSMATES = [
  'أحمد سامي الشريف',
  'آية محمود عثمان',
  'إسلام رجب عطية',
  'بسمة عصام الدين',
  'جنى وليد حمدي',
  'حبيبة أشرف زكي',
  'حسام الدين مصطفى',
  'رنا ممدوح السيد',
  'زياد هشام فوزي',
  'سيف عمرو البنا',
  'شهد إيهاب منصور',
  'عبد الرحمن محمد عبد الفتاح الجمال',
  'فاطمة الزهراء علي',
  'كيرلس عماد فهمي',
  'مارينا نبيل جرجس',
  'محمد أيمن الدسوقي',
  'مصطفى رأفت شاهين',
  'منة الله ياسر',
];

export const university = {
  name: 'جامعة الفسطاط للعلوم',
  type: 'university',
  riderType: 'student',
  locale: 'ar',
  payee: 'FUSTAT UNIVERSITY',
  paymentNote:
    'ادفع في خزينة الجامعة (مبنى الإدارة، من 9 صباحًا إلى 2 ظهرًا) أو أودِع المبلغ في حساب النقل رقم 4410027 ببنك الوادي، ثم صوّر الإيصال.',
  rejectionReason: 'المبلغ في الإيصال أقل من قيمة الاشتراك. ادفع الفرق وارفع صورة الإيصالين معًا.',
  notices: [
    'من فضلكم جهّزوا بطاقة الركوب قبل وصول الحافلة حتى لا نتأخر في المحطات.',
    'بسبب أعمال الطريق، تقف الحافلة هذا الأسبوع أمام البوابة الثانية للحديقة الدولية.',
  ],
  lines: [
    ...bothWays({
      number: 1,
      route: NASR_CITY,
      governorate: 'EG-C',
      prices: { monthly: 1450, semester: 5200 },
      toSite: { name: 'مدينة نصر – الجامعة', departures: MORNING, allDay: true },
      fromSite: { name: 'الجامعة – مدينة نصر', departures: AFTERNOON },
    }),
    ...bothWays({
      number: 3,
      route: HELIOPOLIS,
      governorate: 'EG-C',
      prices: { monthly: 1550, semester: 5600 },
      toSite: { name: 'مصر الجديدة – الجامعة', departures: MORNING },
      fromSite: { name: 'الجامعة – مصر الجديدة', departures: AFTERNOON },
    }),
    ...bothWays({
      number: 5,
      route: HARAM,
      governorate: 'EG-GZ',
      prices: { monthly: 1900, semester: 6800 },
      toSite: { name: 'الهرم – الجامعة', departures: MORNING, allDay: true },
      fromSite: { name: 'الجامعة – الهرم', departures: AFTERNOON },
    }),
  ],
  admin: { name: 'هدى سمير القاضي', phone: '01000000003' },
  dispatcher: { name: 'سيد عبد العال', phone: '01000000099' },
  supervisors: [
    { name: 'خالد عبد الحميد', phone: '01000000002', lineNumbers: [1, 2] },
    { name: 'نجلاء فتحي سالم', phone: '01000000098', lineNumbers: [3, 4, 5, 6] },
  ],
  riders: [
    { name: 'مريم عادل حسن', phone: '01000000001', story: 'active', pickup: 6 },
    { name: 'يوسف طارق النجار', phone: '01000000004', story: 'no subscription' },
    { name: 'نور شريف كامل', phone: '01000000005', story: 'awaiting payment' },
    { name: 'عمر حازم رشاد', phone: '01000000006', story: 'in review' },
    { name: 'سلمى مجدي يونس', phone: '01000000007', story: 'rejected' },
    { name: 'كريم نادر صبري', phone: '01000000008', story: 'ending in 3 days' },
    { name: 'ملك أسامة بدر', phone: '01000000009', story: 'expired' },
    { name: 'مينا سامح عزيز', phone: '01000000010', story: 'cancelled' },
  ],
  otherRiders: [
    { name: 'هاجر صلاح غنيم', phone: '01000000020', story: 'in review' },
    { name: 'أدهم علاء الخولي', phone: '01000000021', story: 'in review' },
    ...CLASSMATES.map((name, index) => ({
      name,
      phone: `010000000${30 + index}`,
      story: 'active',
    })),
  ],
};

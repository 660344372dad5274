const arabicMinutes = (minutes) => ({ 1: 'دقيقة', 2: 'دقيقتين' })[minutes] ?? `${minutes} دقائق`;

const englishMinutes = (minutes) => (minutes === 1 ? 'a minute' : `${minutes} minutes`);

/** `minutes` is from 1 to 10, and `time` is `HH:mm`. */
export const busNearAlert = ({ minutes, stopName, time }) => ({
  title: {
    ar: `تصل حافلتك بعد نحو ${arabicMinutes(minutes)}`,
    en: `Your bus is about ${englishMinutes(minutes)} away`,
  },
  body: {
    ar: `يُتوقع وصولها إلى ${stopName} في نحو الساعة ${time}.`,
    en: `Expected at ${stopName} about ${time}.`,
  },
});

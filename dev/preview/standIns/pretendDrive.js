import server from './server';
import { DWELL, fixAt, planJourney } from '../../demo/buses/journey';

const KEY = 'preview/drive';
const START_PATH = /^\/trips\/[^/]+\/start$/;

const readDrive = () => JSON.parse(localStorage.getItem(KEY));

const planDrive = async (trip, { Authorization }) => {
  if (readDrive()?.tripId === trip.id) return;
  const stops = await server.http.get(`/lines/${trip.lineId}/stops`, {
    headers: { Authorization },
  });
  // A new trip sets off at once. One that is taken over carries on by its timetable.
  const leftAt = trip.busUpdatedAt
    ? Math.min(Date.parse(trip.departsAt), Date.now())
    : Date.now() - DWELL;
  const journey = planJourney(stops.data.items, leftAt);
  localStorage.setItem(KEY, JSON.stringify({ tripId: trip.id, journey }));
};

// The app tells a GPS nothing of the route, so this one overhears which trip was started.
server.http.interceptors.response.use(async (response) => {
  if (START_PATH.test(response.config.url)) await planDrive(response.data, response.config.headers);
  return response;
});

/** Where a bus on the started trip would be, as expo-location says it. It stays at the last stop. */
export const locationAt = (timestamp) => {
  const { journey } = readDrive();
  const lastMoment = journey.at(-1).at - 1;
  const { lat, lng, accuracy, heading, speed } = fixAt(journey, Math.min(timestamp, lastMoment));
  return { coords: { latitude: lat, longitude: lng, accuracy, heading, speed }, timestamp };
};

import { readCoordinates } from '../../domain/coordinates.js';

test.each([
  '30.0444, 31.2357',
  '30.0444,31.2357',
  ' 30.0444\t31.2357\n',
  '(30.0444, 31.2357)',
  '30,0444; 31,2357',
  '30,0444, 31,2357',
  '٣٠٫٠٤٤٤، ٣١٫٢٣٥٧',
  '30.0444° N, 31.2357° E',
  `30°02'39.8"N 31°14'08.5"E`,
  '31°14′08.5″E 30°02′39.8″N',
  `30°02'39.8''N 31°14'08.5''E`,
  '30.0444°, 31.2357°',
  '٣٠٫٠٤٤٤° شمال، ٣١٫٢٣٥٧° شرق',
  'geo:30.0444,31.2357',
  'geo:0.0,0.0?q=30.0444,31.2357',
  'https://maps.example/?q=loc:30.0444,%2031.2357',
  'https://maps.example/?mlat=30.0444&mlon=31.2357#map=17/30.1/31.1',
  'https://maps.example/search/30.0444,+31.2357',
  'https://maps.example/place/30.0444,31.2357/@30.1,31.1,17z',
  'https://maps.example/place/Tahrir/data=!3d30.2!4d31.1!8m2!3d30.0444!4d31.2357',
  'https://maps.example/?q=30.0444%2C31.2357',
  'https://maps.example/@30.0444,31.2357,17z',
  'https://maps.example/place/Tahrir/@30.1,31.1,12z/data=!3d30.0444!4d31.2357',
])('reads the place %j', (pasted) => {
  expect(readCoordinates(pasted)).toEqual({
    lat: expect.closeTo(30.0444, 4),
    lng: expect.closeTo(31.2357, 4),
  });
});

test('reads south and west as negative', () => {
  expect(readCoordinates('33.5° S, 70.25° W')).toEqual({ lat: -33.5, lng: -70.25 });
});

test.each(['30.0444', '30, 31', '130.5, 31.2', 'Tahrir Square', 'https://maps.example/Xy12'])(
  'finds no place in %j',
  (pasted) => {
    expect(readCoordinates(pasted)).toBeNull();
  }
);

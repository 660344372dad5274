import { bend, stop } from './routes.js';

const alongTheCorridor = (minute) => [
  stop('Lebanon Square', minute, 30.0605, 31.1935),
  bend(30.0625, 31.17),
  bend(30.06, 31.135),
  bend(30.051, 31.09),
  bend(30.0435, 31.06),
  stop('Desert Road, Km 28', minute + 19, 30.0635, 31.03),
  stop('Head Office, Smart Village', minute + 23, 30.073, 31.019),
];

export const DOKKI = [
  stop('Giza Square', 0, 30.0155, 31.212),
  bend(30.022, 31.211),
  stop('Orman Garden', 6, 30.0285, 31.2105),
  stop('Dokki Square', 12, 30.0384, 31.2122),
  bend(30.0395, 31.205),
  stop('Shooting Club', 19, 30.046, 31.202),
  stop('Mostafa Mahmoud Square', 25, 30.0545, 31.2),
  bend(30.0615, 31.21),
  stop('Sphinx Square', 34, 30.0628, 31.2085),
  bend(30.0635, 31.2),
  ...alongTheCorridor(39),
];

export const MAADI = [
  stop('Horreya Square', 0, 29.9605, 31.2535),
  bend(29.958, 31.249),
  stop('Maadi Corniche', 5, 29.967, 31.2415),
  bend(29.985, 31.231),
  bend(30.005, 31.228),
  stop('El Malek El Saleh', 16, 30.0175, 31.2295),
  stop('Garden City', 22, 30.036, 31.2295),
  bend(30.048, 31.232),
  bend(30.0575, 31.228),
  stop('Zamalek, 26th of July Street', 31, 30.06, 31.221),
  bend(30.0628, 31.2085),
  bend(30.0635, 31.2),
  ...alongTheCorridor(38),
];

export const TODAY = '2027-02-07';

/** That time on Cairo's winter clock, such as `at('07:00')` or `at('07:00:30', '2027-02-08')`. */
export const at = (time, date = TODAY) => new Date(`${date}T${time}+02:00`);

export const START = at('06:45');

let now = START;

/** The test server's clock. It stands still until a test moves it. */
export const clock = {
  now: () => now,
  set: (instant) => {
    now = instant;
  },
  advance: (milliseconds) => {
    now = new Date(now.getTime() + milliseconds);
  },
};

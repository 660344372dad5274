import { aUser } from '../../../dev/fakeServer/records.js';
import { usualAnswers } from '../../../dev/fakeServer/usualAnswers.js';
import * as field from '../../../domain/schemas/fields.js';
import { routes } from '../../../server/routes.js';
import { clock } from '../../support/clock.js';
import { ROUTES, send, validRequest } from '../../support/everyRoute/requests.js';
import { newScene } from '../../support/everyRoute/scene.js';
import { setUpServer } from '../../support/server.js';

setUpServer();

const JSON_ROUTES = routes.filter(({ contentType }) => !contentType).map(({ route }) => route);
const TEXT_FORMS = ['id', 'instant', 'date', 'timeOfDay'];

const answers = usualAnswers({ user: aUser(), now: clock.now });

let scene;

beforeAll(async () => {
  scene = await newScene();
});

const kindOf = (value) =>
  TEXT_FORMS.find((form) => field[form].safeParse(value).success) ?? typeof value;

/** A value's fields and their kinds. Where it or `other` is null or an empty list, any kind fits. */
const shapeOf = (value, other) => {
  if (value === null || other === null) return 'anything';
  if (Array.isArray(value)) {
    return value.length === 0 || other?.length === 0 ? [] : [shapeOf(value[0], other?.[0])];
  }
  if (typeof value !== 'object') return kindOf(value);
  const fields = Object.entries(value).map(([key, inner]) => [key, shapeOf(inner, other?.[key])]);
  return Object.fromEntries(fields);
};

test("the fake server answers the real server's routes and no others", () => {
  expect(Object.keys(answers).sort()).toEqual(ROUTES.toSorted());
});

test.each(JSON_ROUTES)("the fake server's %s has the real shape", async (route) => {
  const request = await validRequest(route, scene);
  const answer = answers[route];

  const fake = typeof answer === 'function' ? answer(request) : answer;
  const { body: real } = await send(request);

  expect(shapeOf(fake, real)).toEqual(shapeOf(real, fake));
});

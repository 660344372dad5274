import { inBatches } from '../../../server/database/inBatches.js';

const rowsFor = async (ids) => ids.filter((id) => id !== 'gone').map((id) => ({ id }));

test('answers the ids that are asked for together from one query', async () => {
  const readMany = jest.fn(rowsFor);
  const read = inBatches(readMany);

  const rows = await Promise.all(['a', 'gone', 'b'].map(read));

  expect(rows).toEqual([{ id: 'a' }, null, { id: 'b' }]);
  expect(readMany).toHaveBeenCalledTimes(1);
});

test('never answers from a query that began before it was asked', async () => {
  const readMany = jest.fn(rowsFor);
  const read = inBatches(readMany);
  const first = read('a');
  await Promise.resolve();

  await Promise.all([first, read('a')]);

  expect(readMany.mock.calls).toEqual([[['a']], [['a']]]);
});

test('goes on after a query fails', async () => {
  const read = inBatches(jest.fn(rowsFor).mockRejectedValueOnce(new Error('Connection lost')));
  await expect(read('a')).rejects.toThrow('Connection lost');

  expect(await read('a')).toEqual({ id: 'a' });
});

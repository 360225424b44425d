import { createSingleFlight } from './singleFlight';

test('the calls made during a run share one further run', async () => {
  const laterCalls = [];
  let runCount = 0;
  const run = createSingleFlight(async () => {
    runCount += 1;
    if (runCount === 1) laterCalls.push(run(), run());
    return runCount;
  });

  expect(await run()).toBe(1);
  expect(await Promise.all(laterCalls)).toEqual([2, 2]);
});

test('a failed run does not block the next', async () => {
  const run = createSingleFlight(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('done'),
  );

  await expect(run()).rejects.toThrow('failed');

  expect(await run()).toBe('done');
});

import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from './createQueryClient';

const error = new Error('disk I/O error');

test('reports the error of a query', async () => {
  const reportError = jest.fn();
  const options = { queryKey: ['events'], queryFn: () => Promise.reject(error), gcTime: 0 };

  await Promise.allSettled([createQueryClient(reportError).query(options)]);

  expect(reportError.mock.calls).toEqual([[error]]);
});

test('reports the error of a mutation without its variables', async () => {
  const reportError = jest.fn();
  const observer = new MutationObserver(createQueryClient(reportError), {
    mutationFn: () => Promise.reject(error),
  });

  await Promise.allSettled([observer.mutate({ title: 'Summer Fest' })]);

  expect(reportError.mock.calls).toEqual([[error]]);
});

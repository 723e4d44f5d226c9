import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../test/support/createTestContext';
import { ServiceProvider } from '../context/ServiceProvider';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePublishDataChange } from './usePublishDataChange';

test('repeats a first read that started before the change', async () => {
  const context = await createTestContext();
  let resolveFirstRead;
  const readData = jest
    .fn(async () => 'new')
    .mockReturnValueOnce(new Promise(resolve => (resolveFirstRead = resolve)));
  const { result } = renderHook(
    () => ({
      data: useDatabaseQuery(['value'], readData).data,
      publishDataChange: usePublishDataChange(),
    }),
    {
      wrapper: ({ children }) => (
        <ServiceProvider dependencies={context}>{children}</ServiceProvider>
      ),
    },
  );

  await act(async () => {
    result.current.publishDataChange();
    resolveFirstRead('old');
  });

  await waitFor(() => expect(result.current.data).toBe('new'));
});

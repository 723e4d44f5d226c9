import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../test/support/createTestContext';
import { ServiceProvider } from '../context/ServiceProvider';
import { usePlannedRoute } from './route';
import { usePublishDataChange } from './usePublishDataChange';

const POINTS = [
  { lat: 35.6715, lng: 139.6949 },
  { lat: 35.6812, lng: 139.7671 },
];

test('a change of stored data does not repeat the request', async () => {
  const context = await createTestContext();
  const { result } = renderHook(
    () => ({
      status: usePlannedRoute(POINTS, 'driving').status,
      publishDataChange: usePublishDataChange(),
    }),
    {
      wrapper: ({ children }) => (
        <ServiceProvider dependencies={context}>{children}</ServiceProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current.status).toBe('success'));

  await act(async () => result.current.publishDataChange());

  expect(context.routePlanner.requests).toHaveLength(1);
});

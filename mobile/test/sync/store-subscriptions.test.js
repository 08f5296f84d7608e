import { act, renderHook } from '@testing-library/react-native';
import { MemberContext } from '../../src/hooks/useMember';
import { useCompanyQueueItems } from '../../src/hooks/useQueuedContent';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { useSnapshotList } from '../../src/hooks/useSnapshotList';
import { setUpWorker } from '../support/sync-harness';

test.each([
  { description: 'queued posts', useSubscription: () => useCompanyQueueItems('feed_post') },
  { description: 'stored shifts', useSubscription: () => useSnapshotList('shifts') },
])('a clock action does not re-render a screen that reads the $description', async ({ useSubscription }) => {
  const { phone, membership } = await setUpWorker();
  const subscriptionSpy = jest.fn(useSubscription);
  const wrapper = ({ children }) => (
    <RuntimeContext value={phone}>
      <MemberContext value={{ companyId: membership.company.id }}>{children}</MemberContext>
    </RuntimeContext>
  );
  renderHook(subscriptionSpy, { wrapper });

  await act(() => phone.recordAction(membership, 'clock_in'));

  expect(subscriptionSpy).toHaveBeenCalledTimes(1);
});

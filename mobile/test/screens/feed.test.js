import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  enterText,
  launchSignedIn,
  openTab,
  pressButton,
  pressByRole,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { insertCompanyWithMember } from '../support/database';

const TEXT = 'Car keys are in the safe.';

async function composePost(text = TEXT) {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  await openTab('Feed');
  await screen.findByText('No comments yet.');
  await enterText('Write to your team', text);
  return { member, device };
}

async function sendWithPhoto() {
  await pressButton('Add photo');
  await pressByRole('radio', 'Camera');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Post');
}

function waitUntilPosted() {
  return screen.findByRole('button', { name: 'Delete post' });
}

function getImageProps() {
  return screen.UNSAFE_getByType(Image).props;
}

test('acceptance check 12: a post appears, and deleting it restores the empty state', async () => {
  await composePost();
  await pressButton('Post');
  await screen.findByText(TEXT);

  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
});

test('an offline post is pending and shows once after reconnecting', async () => {
  const { device } = await composePost();
  device.networkMonitor.setConnected(false);
  await pressButton('Post');
  await screen.findByText('Pending upload');

  device.networkMonitor.setConnected(true);
  await waitUntilTextIsGone('Pending upload');

  expect(screen.getAllByText(TEXT)).toHaveLength(1);
});

test('text above 2,000 characters is counted and refused', async () => {
  await composePost('a'.repeat(2001));

  await pressButton('Post');

  expect(await screen.findByText('Enter at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
});

test('a post whose photo was rejected can be sent without it', async () => {
  const { device } = await composePost();
  device.photoService.setBehavior({ isNextPhotoCorrupt: true });
  await sendWithPhoto();

  await pressButton('Not sent. The file is damaged or is not an image.');
  await pressButton('Post without the photo');
  await pressButton('Back');
  await waitUntilPosted();

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test("a photo's cache key is specific to the user", async () => {
  const { member } = await composePost();

  await sendWithPhoto();
  await waitUntilPosted();

  expect(getImageProps().source.cacheKey).toContain(member.userId);
});

test('a photo download that fails on an expired access token is repeated with a new token', async () => {
  const { device } = await composePost();
  await sendWithPhoto();
  await waitUntilPosted();
  const { source, onError } = getImageProps();
  device.faultInjector.injectFault('unauthorized', { request: 'GET /me' });

  onError();

  await waitFor(() => expect(getImageProps().source).not.toBe(source));
  const { accessToken } = JSON.parse(await device.secureStorage.getItem('session-tokens'));
  expect(device.faultInjector.countRequests('POST /auth/refresh')).toBe(1);
  expect(getImageProps().source.headers.Authorization).toBe(`Bearer ${accessToken}`);
});

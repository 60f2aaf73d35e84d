import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findLatestChart } from '@/db/chartRepository';
import { removePhotosIfUnreferenced } from '@/services/photos';
import { answerDialog, tap, waitUntilIdle } from '@tests/support/actions';
import { addChart, addCustomer } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

function renderNewChart() {
  return renderApp({
    url: '/chart?customerId=hana',
    arrange: ({ database }) => addCustomer(database, { id: 'hana' }),
  });
}

async function pickPhotos({ photoPicker }, uris) {
  photoPicker.libraryUris = uris;
  await tap('Add photo');
  await tap('Choose from library');
}

async function openCamera() {
  await tap('Add photo');
  await tap('Take a photo');
}

function listThumbnails() {
  return screen.queryAllByRole('button', { name: /^Photo \d of \d$/ });
}

describe('photos from the library', () => {
  it('are saved with the chart', async () => {
    const { adapters, database } = await renderNewChart();

    await pickPhotos(adapters, ['a.jpg', 'b.jpg']);
    await tap('Remove photo 1');
    await tap('Save');

    const [, secondPhoto] = await adapters.photoStorage.list();
    expect((await findLatestChart(database, 'hana')).photoHashes).toEqual([secondPhoto.hash]);
  });

  it('stop at six', async () => {
    const { adapters } = await renderNewChart();

    await pickPhotos(adapters, ['1', '2', '3', '4']);
    await pickPhotos(adapters, ['5', '6', '7']);

    expect(listThumbnails()).toHaveLength(6);
    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  it('show a warning when one cannot be read', async () => {
    const { adapters } = await renderNewChart();
    adapters.photoPicker.unreadableUris = ['broken.jpg'];

    await pickPhotos(adapters, ['broken.jpg']);

    expect(screen.getByText('A photo could not be read and was not added.')).toBeOnTheScreen();
  });

  it('show an error when the disk is full', async () => {
    const { adapters } = await renderNewChart();
    jest
      .spyOn(adapters.photoStorage, 'write')
      .mockRejectedValue(new Error('No space left on device'));

    await pickPhotos(adapters, ['a.jpg']);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('are not removed from under the unsaved form', async () => {
    const app = await renderNewChart();
    await pickPhotos(app.adapters, ['a.jpg']);
    const [{ hash }] = await app.adapters.photoStorage.list();

    await removePhotosIfUnreferenced(app, [hash]);

    expect(await app.adapters.photoStorage.list()).toHaveLength(1);
  });

  it('return to their form after the app was killed during the selection', async () => {
    const { adapters, restartApp } = await renderNewChart();
    jest.spyOn(adapters.photoPicker, 'pickFromLibrary').mockReturnValue(new Promise(() => {}));
    await pickPhotos(adapters, []);
    adapters.photoPicker.pendingUris = ['a.jpg'];

    await restartApp('/');
    await waitUntilIdle();

    expect(screen.getByText('Sato Hana')).toBeOnTheScreen();
    expect(listThumbnails()).toHaveLength(1);
  });
});

describe('the camera', () => {
  it('adds only the picture that the owner accepts', async () => {
    const { adapters } = await renderNewChart();

    await openCamera();
    await tap('Take photo');
    await tap('Retake');
    await tap('Take photo');
    await tap('Use photo');

    expect(listThumbnails()).toHaveLength(1);
    expect(await adapters.photoStorage.list()).toHaveLength(1);
  });

  it('links to the settings when permission is denied', async () => {
    const { adapters } = await renderNewChart();
    adapters.camera.isPermissionGranted = false;
    jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await openCamera();
    await answerDialog('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      await renderNewChart();
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openCamera();

      const [, latestListener] = addListener.mock.lastCall;
      act(() => void latestListener());
      await waitUntilIdle();

      expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
    });
  }

  it('explains that it could not start', async () => {
    const { adapters } = await renderNewChart();
    adapters.camera.isAvailable = false;

    await openCamera();

    expect(screen.getByText('The camera could not start')).toBeOnTheScreen();
  });

  it('allows another attempt after a failed capture', async () => {
    const { adapters } = await renderNewChart();
    jest.spyOn(adapters.camera, 'takePicture').mockRejectedValue(new Error('Capture failed'));

    await openCamera();
    await tap('Take photo');

    expect(screen.getByText(/could not be taken/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('the photo viewer', () => {
  it('opens on the tapped photo', async () => {
    const { adapters } = await renderNewChart();
    await pickPhotos(adapters, ['a.jpg', 'b.jpg']);

    await tap('Photo 2 of 2');

    expect(screen.getByRole('heading', { name: '2 / 2' })).toBeOnTheScreen();
  });

  it('shows the next photo after a swipe', async () => {
    const { adapters } = await renderNewChart();
    await pickPhotos(adapters, ['a.jpg', 'b.jpg']);
    await tap('Photo 1 of 2');

    act(() => fireGestureHandler(getByGestureTestId('photo-swipe'), [{ translationX: -400 }]));
    await waitUntilIdle();

    expect(screen.getByRole('heading', { name: '2 / 2' })).toBeOnTheScreen();
  });

  it('shows a placeholder for a missing file', async () => {
    await renderApp({
      url: '/chart?id=stored',
      arrange: ({ database }) =>
        addChart(database, { id: 'stored', photoHashes: ['ab'.repeat(32)] }),
    });

    await tap('Photo 1 of 1, This photo is not on this phone');

    expect(screen.getByText('This photo is not on this phone')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { buildClass, buildScannedEntry } from '../../../test/factories';
import { hangUntilAborted } from '../../../test/fakeDevice';
import {
  dragGesture,
  fillFields,
  openTab,
  performAction,
  pressButton,
  pressControl,
  setLayoutSize
} from '../../../test/screens/actions';
import { launchApp, listServerRecords, PHOTO, relaunchApp } from '../../../test/screens/launchApp';

let server, phone;

beforeEach(async () => {
  ({ server, phone } = await launchApp({ classEntry: [buildClass()] }));
  await openTab('Timetable');
  await pressButton('Scan');
});

async function scanPhoto() {
  await pressButton('Take a photo');
  await pressButton('Read timetable');
}

function listImportedClasses() {
  return listServerRecords(server, 'classEntry').filter(({ source }) => source === 'scan');
}

test('offline, it says that a connection is needed before a photo is taken', async () => {
  await performAction(() => phone.isConnected.setValue(false));

  expect(screen.getByText('Scan needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
});

test('a denied camera links to the system settings', async () => {
  phone.photoPicker.pickPhoto.mockResolvedValue('denied');

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
});

test('a photo taken while Android closed the app opens in Crop', async () => {
  phone.photoPicker.recoverPhoto.mockResolvedValueOnce(PHOTO);

  await relaunchApp(phone);

  expect(screen.getByRole('button', { name: 'Read timetable' })).toBeVisible();
});

test('the upload is the rotated and cropped region', async () => {
  await pressButton('Take a photo');
  await setLayoutSize(screen.getByTestId('crop-area'), 348, 600);
  await pressButton('Rotate');

  await dragGesture('crop-top-left', 30, 100);
  await pressButton('Read timetable');

  expect(phone.photoEditor.renderJpeg.mock.calls).toMatchObject([
    [
      PHOTO.uri,
      { rotationDegrees: 90, crop: { originX: 300, originY: 1000, width: 2700, height: 3000 } }
    ]
  ]);
});

test('a failed read shows the message', async () => {
  await scanPhoto();

  expect(screen.getByText("Couldn't read this image, try a clearer photo.")).toBeVisible();
});

test('both temporary files are deleted', async () => {
  await scanPhoto();

  expect(phone.files.deleteFile.mock.calls.flat()).toEqual(['file:///cache/crop.jpg', PHOTO.uri]);
});

test('Cancel aborts the upload and returns to Crop', async () => {
  const fetchSpy = jest.spyOn(phone.network, 'fetch').mockImplementationOnce(hangUntilAborted);
  await scanPhoto();

  await pressButton('Cancel');

  expect(fetchSpy.mock.calls[0][0].signal.aborted).toBe(true);
  expect(screen.getByRole('button', { name: 'Read timetable' })).toBeVisible();
});

describe('the review of a duplicate, two MTH1101 rows and one ECO1101 row', () => {
  beforeEach(async () => {
    server.scannedEntries = [
      buildScannedEntry(),
      buildScannedEntry({ courseCode: 'MTH 1101', start: '09:00' }),
      buildScannedEntry({ courseCode: 'MTH 1101', weekday: 3 }),
      buildScannedEntry({ courseCode: 'ECO1101', weekday: 4 })
    ];
    await scanPhoto();
  });

  test('starts with nothing ticked', () => {
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('flags the duplicate and the overlap', () => {
    expect(screen.getByText('Already in your timetable')).toBeVisible();
    expect(screen.getByText('Overlaps CSC1100')).toBeVisible();
  });

  test('Select all skips the duplicate, and the import is one storage write', async () => {
    await pressButton('Select all');
    await performAction(() => phone.isConnected.setValue(false));
    const storageSpy = jest.spyOn(phone.storage, 'setItem');

    await pressButton('Import 3 classes');

    expect(storageSpy).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Offline · 3 changes pending')).toBeVisible();
  });

  test('a course chip ticks all of its rows', async () => {
    await pressControl('checkbox', 'MTH1101');

    await pressButton('Import 2 classes');

    expect(listImportedClasses()).toMatchObject([{ weekday: 1 }, { weekday: 3 }]);
  });

  test('an edited row stays ticked and is imported as edited', async () => {
    await pressControl('checkbox', 'MTH1101');
    await pressButton(/^Edit MTH1101, Wednesday/);
    await fillFields({ Room: 'LLT9' });
    await pressButton('Save');

    await pressButton('Import 2 classes');

    expect(listImportedClasses()).toMatchObject([{ room: 'LLT2' }, { room: 'LLT9' }]);
  });

  test('a discarded row is not imported', async () => {
    await pressControl('checkbox', 'MTH1101');
    await pressButton(/^Discard MTH1101, Monday/);

    await pressButton('Import 1 class');

    expect(listImportedClasses()).toMatchObject([{ weekday: 3 }]);
  });
});

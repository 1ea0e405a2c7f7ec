import { DomainError, parseStorageKey, TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { act, screen } from '@testing-library/react-native';
import { buildSubtaskProgress } from '../../../../../tests/support/buildEnrollment';
import { pressControl } from '../../../../../tests/support/interactions';
import {
  MOP_PHOTO_SUBTASK,
  renderTaskDetail,
  setTaskData,
  WIPE_SUBTASK,
} from '../../../../../tests/support/renderTaskDetail';

const MOP_PROGRESS = [buildSubtaskProgress('mop', { photoKey: 'stored-key' })];

const getCheckbox = name => screen.getByRole('checkbox', { name });
const getSubmitButton = () => screen.getByRole('button', { name: 'Submit' });

function renderChecklist(subtasks, progress = []) {
  return renderTaskDetail({ task: { subtasks, enrolledUserIds: ['user-1'] }, progress });
}

async function tickWithPhoto() {
  await pressControl('Mop', 'checkbox');
  await pressControl('Take a photo');
}

describe('ticks', () => {
  it('shows a tick at once, before the server has it', async () => {
    const { services } = await renderChecklist([WIPE_SUBTASK]);
    services.database.updateProgress.mockReturnValue(new Promise(() => {}));

    await pressControl('Wipe', 'checkbox');

    expect(getCheckbox('Wipe')).toBeChecked();
  });

  it('undoes a tick that the device could not store, and says so', async () => {
    const { services } = await renderChecklist([WIPE_SUBTASK]);
    services.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Wipe', 'checkbox');

    expect(getCheckbox('Wipe')).not.toBeChecked();
    expect(screen.getByTestId('toast')).toHaveTextContent(/free space/);
  });

  it('shows a denied tick as failed after the enrollment has ended', async () => {
    const { services } = await renderChecklist([WIPE_SUBTASK]);
    act(() => services.connectivity.setOnline(false));
    await pressControl('Wipe', 'checkbox');
    services.database.updateProgress.mockRejectedValue(new DomainError('FORBIDDEN', 'denied'));

    await act(async () => {
      setTaskData(services, { task: { subtasks: [WIPE_SUBTASK] } });
      services.connectivity.setOnline(true);
    });

    expect(screen.getByText("The tick for “Wipe” wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText('This work is no longer in progress.')).toBeOnTheScreen();
  });
});

describe('adding a photo', () => {
  it('leaves the subtask unticked when the camera is cancelled', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await tickWithPhoto();

    expect(getCheckbox('Mop')).not.toBeChecked();
  });

  it('completes the subtask when a retry gets the permission', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    services.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'permissionDenied' });
    await tickWithPhoto();

    await pressControl('Try again');

    expect(getSubmitButton()).toBeEnabled();
  });

  it('links to the settings when the permission is denied', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'permissionDenied' });
    await tickWithPhoto();

    await pressControl('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('uploads the task-level photo under its own subtask id', async () => {
    const { services } = await renderChecklist([]);

    await pressControl('Add a photo of the whole task');
    await pressControl('Choose from library');

    const [, storageKey] = services.mediaStore.upload.mock.lastCall;
    expect(parseStorageKey(storageKey).subtaskId).toBe(TASK_PHOTO_SUBTASK_ID);
  });

  it('shows the local file of a photo that is waiting to upload', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    act(() => services.connectivity.setOnline(false));

    await tickWithPhoto();

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
    expect(screen.getByTestId('photo-thumbnail')).toHaveProp('source', [
      { uri: 'file:///photos/photo.jpg' },
    ]);
  });

  it('shows an upload as waiting once the connection is lost', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    services.mediaStore.upload.mockReturnValue(new Promise(() => {}));
    await tickWithPhoto();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('sends no submission during the upload', async () => {
    const { services } = await renderChecklist([MOP_PHOTO_SUBTASK]);
    services.mediaStore.upload.mockReturnValue(new Promise(() => {}));

    await tickWithPhoto();
    await pressControl('Submit');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
    expect(services.commands.runCommand).not.toHaveBeenCalled();
  });
});

describe('an attached photo', () => {
  it('opens in the viewer with the title of its subtask', async () => {
    const { navigationActions } = await renderChecklist([MOP_PHOTO_SUBTASK], MOP_PROGRESS);

    await pressControl('Photo: Mop');
    await pressControl('View photo');

    expect(navigationActions[0].payload).toMatchObject({
      name: 'PhotoViewer',
      params: { photos: [{ storageKey: 'stored-key', label: 'Mop' }], initialIndex: 0 },
    });
  });

  it('is required again once it is removed', async () => {
    await renderChecklist([MOP_PHOTO_SUBTASK], MOP_PROGRESS);
    await pressControl('Photo: Mop');
    await pressControl('Remove photo');

    await pressControl('Remove photo');

    expect(screen.getByText('Add 1 photo to submit')).toBeOnTheScreen();
  });
});

async function failPhotoReplacement(errorCode) {
  const { services } = await renderChecklist([MOP_PHOTO_SUBTASK], MOP_PROGRESS);
  services.mediaStore.upload.mockRejectedValueOnce(new DomainError(errorCode, 'upload failed'));
  await pressControl('Photo: Mop');
  await pressControl('Replace photo');
  await pressControl('Take a photo');
  return services;
}

it.each(['PHOTO_INVALID', 'PHOTO_MISSING', 'PHOTO_TOO_LARGE'])(
  'offers no Retry for an upload that failed with %s',
  async errorCode => {
    await failPhotoReplacement(errorCode);

    expect(screen.getByText('Discard')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  },
);

describe('a denied replacement photo', () => {
  let services;

  beforeEach(async () => {
    services = await failPhotoReplacement('PHOTO_UPLOAD_LIMIT');
  });

  it('disables Submit, although the old photo is still stored', () => {
    expect(screen.getByText('Upload failed')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('uploads again on Retry', async () => {
    await pressControl('Retry');

    expect(services.mediaStore.upload).toHaveBeenCalledTimes(2);
    expect(getSubmitButton()).toBeEnabled();
  });

  it('restores the old photo on Discard', async () => {
    await pressControl('Discard');

    expect(screen.getByTestId('photo-thumbnail').props.source[0].cacheKey).toBe('stored-key');
    expect(getSubmitButton()).toBeEnabled();
  });
});

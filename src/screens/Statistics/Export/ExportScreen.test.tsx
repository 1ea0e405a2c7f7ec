import { act, screen } from '@testing-library/react-native';
import { listSentCommands, rejectNextCommand } from '../../../../tests/support/commandStubs';
import { createGroupServices } from '../../../../tests/support/createGroupServices';
import { pressControl } from '../../../../tests/support/interactions';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { ExportScreen } from './ExportScreen';

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00Z') });

const FIRST_PAGE = {
  fileName: 'Home.csv',
  csv: 'Note\r\n"two\nlines"\r\nb\r\n',
  nextCursor: 'page-2',
};
const LAST_PAGE = { fileName: 'Home.csv', csv: 'c\r\n', nextCursor: null };

let services, file;

beforeEach(async () => {
  services = createGroupServices({ role: 'admin' });
  file = { appendText: jest.fn(), share: jest.fn() };
  services.share.createFile.mockResolvedValue(file);
  await renderScreen(ExportScreen, { services, params: { groupId: 'group-1' } });
});

/** Exports the first page, and returns a function that delivers the last. */
async function startExport() {
  let resolvePage;
  services.commands.runCommand
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockReturnValueOnce(new Promise(resolve => (resolvePage = resolve)));
  await pressControl('Export CSV');
  return () => act(async () => resolvePage(LAST_PAGE));
}

it("requests the chosen dataset and month in the group's zone", async () => {
  await pressControl(/Task results/, 'radio');
  await pressControl('Last month', 'radio');

  await startExport();

  expect(listSentCommands(services)[0]).toEqual([
    'exportGroupData',
    {
      groupId: 'group-1',
      dataset: 'enrollments',
      startAt: Date.parse('2026-12-01T00:00+01:00'),
      endAt: Date.parse('2027-01-01T00:00+01:00'),
    },
  ]);
});

it('writes a page before the next one arrives', async () => {
  await startExport();

  expect(file.appendText.mock.calls).toEqual([[FIRST_PAGE.csv]]);
});

it('counts a field with a line break as one row', async () => {
  await startExport();

  expect(screen.getByText('2 rows so far…')).toBeOnTheScreen();
});

it('shares the file after the last page', async () => {
  const deliverLastPage = await startExport();

  await deliverLastPage();

  expect(file.appendText).toHaveBeenLastCalledWith(LAST_PAGE.csv);
  expect(file.share).toHaveBeenCalledTimes(1);
});

it('neither writes nor shares after Cancel', async () => {
  const deliverLastPage = await startExport();

  await pressControl('Cancel');
  await deliverLastPage();

  expect(file.appendText).toHaveBeenCalledTimes(1);
  expect(file.share).not.toHaveBeenCalled();
});

it('repeats only the page whose reply was lost', async () => {
  services.commands.runCommand.mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);
  rejectNextCommand(services, 'TIMEOUT');

  await pressControl('Export CSV');

  expect(listSentCommands(services).map(([, { cursor }]) => cursor)).toEqual([
    undefined,
    'page-2',
    'page-2',
  ]);
});

it('says when the range has no rows', async () => {
  services.commands.runCommand.mockResolvedValue({ ...LAST_PAGE, csv: 'Note\r\n' });

  await pressControl('Export CSV');

  expect(screen.getByText('Nothing to export for these dates.')).toBeOnTheScreen();
});

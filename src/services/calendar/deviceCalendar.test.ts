import CalendarEvents from 'react-native-calendar-events';
import { deviceCalendar } from './deviceCalendar';

jest.mock('react-native-calendar-events');

const EVENT = {
  title: 'Due: Clean the kitchen',
  startAt: Date.parse('2027-02-03T17:00Z'),
  endAt: Date.parse('2027-02-03T17:30Z'),
};
const EVENT_DATES = { startDate: '2027-02-03T17:00:00.000Z', endDate: '2027-02-03T17:30:00.000Z' };
const READ_ONLY_CALENDAR = { id: '1', allowsModifications: false, isPrimary: true };
const SECONDARY_CALENDAR = { id: '2', allowsModifications: true, isPrimary: false };
const PRIMARY_CALENDAR = { id: '3', allowsModifications: true, isPrimary: true };

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.findCalendars.mockResolvedValue([
    READ_ONLY_CALENDAR,
    SECONDARY_CALENDAR,
    PRIMARY_CALENDAR,
  ]);
  CalendarEvents.findEventById.mockResolvedValue({ id: '42' });
  CalendarEvents.saveEvent.mockResolvedValue('42');
  CalendarEvents.removeEvent.mockResolvedValue(true);
});

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['undetermined', 'undetermined'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  CalendarEvents.checkPermissions.mockResolvedValue(status);

  expect(await deviceCalendar.getPermission()).toBe(expectedPermission);
});

it.each([
  ['authorized', true],
  ['denied', false],
])('resolves a request that ends as %s to %s', async (status, isGranted) => {
  CalendarEvents.requestPermissions.mockResolvedValue(status);

  expect(await deviceCalendar.requestPermission()).toBe(isGranted);
});

it('creates the event in the writable primary calendar, with notes for both platforms', async () => {
  expect(await deviceCalendar.createEvent(EVENT, 'Home')).toBe('42');

  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Due: Clean the kitchen', {
    ...EVENT_DATES,
    calendarId: '3',
    notes: 'Home',
    description: 'Home',
  });
});

it('uses another writable calendar when the primary one is read-only', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([READ_ONLY_CALENDAR, SECONDARY_CALENDAR]);

  await deviceCalendar.createEvent(EVENT, 'Home');

  expect(CalendarEvents.saveEvent.mock.lastCall[1].calendarId).toBe('2');
});

it('rejects with NO_WRITABLE_CALENDAR when every calendar is read-only', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([READ_ONLY_CALENDAR]);

  await expect(deviceCalendar.createEvent(EVENT, 'Home')).rejects.toHaveProperty(
    'code',
    'NO_WRITABLE_CALENDAR',
  );
});

it('updates an event by its id, and leaves its notes and calendar alone', async () => {
  expect(await deviceCalendar.updateEvent('42', EVENT)).toBe(true);

  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith(EVENT.title, { ...EVENT_DATES, id: '42' });
});

it('does not update an event that was deleted in the calendar app', async () => {
  CalendarEvents.findEventById.mockResolvedValue(null);

  expect(await deviceCalendar.updateEvent('42', EVENT)).toBe(false);
  expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
});

it('removes an event by its id', async () => {
  await deviceCalendar.deleteEvent('42');

  expect(CalendarEvents.removeEvent).toHaveBeenCalledWith('42');
});

it('does not remove an event that was deleted in the calendar app', async () => {
  CalendarEvents.findEventById.mockResolvedValue(null);

  await deviceCalendar.deleteEvent('42');

  expect(CalendarEvents.removeEvent).not.toHaveBeenCalled();
});

it('rejects when Android resolves a failed removal to false', async () => {
  CalendarEvents.removeEvent.mockResolvedValue(false);

  await expect(deviceCalendar.deleteEvent('42')).rejects.toHaveProperty('code', 'DEVICE_FAILURE');
});

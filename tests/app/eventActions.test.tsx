import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { REMOVED_AT } from '../support/plannerRecords';
import { buildEvent } from '../support/records';
import {
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  restartApp,
  returnToForeground,
  runAndFlush,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

// A button's accessibility label names its event, so the calls show which rows rendered.
jest.mock('../../components/Button', () => ({
  Button: jest.fn(jest.requireActual('../../components/Button').Button),
}));

const EVENT = buildEvent({ name: 'Bahar Kupası', startDate: '2027-03-20', endDate: '2027-03-22' });

async function openCalendar(events = [EVENT]) {
  const services = await renderApp(createTestServices({ events }));
  await pressTab('Calendar');
  return services;
}

async function reviseEvent(services, changes) {
  services.catalogApi.publishRecords('events', [{ ...EVENT, ...changes }]);
  await returnToForeground(services);
}

const listFireTimes = ({ localNotifications }) =>
  localNotifications.listScheduled().map(({ fireAt }) => new Date(fireAt));

describe('Add to calendar', () => {
  test('a double tap writes one entry', async () => {
    const { deviceCalendar } = await openCalendar();
    const button = screen.getByRole('button', { name: /Add to calendar/ });

    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(deviceCalendar.entries).toHaveLength(1);
  });

  test('after a restart, a tap on an added event asks before it writes', async () => {
    const services = await openCalendar();
    await pressButton(/Add to calendar/);
    await restartApp(services);
    await pressTab('Calendar');

    await pressButton(/In calendar/);

    expect(screen.getByText(/will appear twice/)).toBeOnTheScreen();
    expect(services.deviceCalendar.entries).toHaveLength(1);
  });

  test('an entry that the user deleted can be added again', async () => {
    const { deviceCalendar } = await openCalendar();
    await pressButton(/Add to calendar/);
    deviceCalendar.entries = [];

    await pressButton(/In calendar/);
    await pressButton('Add again');

    expect(deviceCalendar.entries).toHaveLength(1);
  });

  test('a refused permission shows the explanation with a link to settings', async () => {
    const { deviceCalendar, device } = await openCalendar();
    deviceCalendar.isPermissionGranted = false;

    await pressButton(/Add to calendar/);
    expect(screen.getByText('Calendar access is needed')).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(device.settingsOpenCount).toBe(1);
    expect(deviceCalendar.entries).toEqual([]);
  });

  test('a failed write offers a retry', async () => {
    const { deviceCalendar } = await openCalendar();
    deviceCalendar.shouldFailWrite = true;
    await pressButton(/Add to calendar/);
    deviceCalendar.shouldFailWrite = false;

    await pressButton('Try again');

    expect(deviceCalendar.entries).toHaveLength(1);
  });

  test.each([
    [false, /delete the old entry \(20–22 March\)/],
    [true, /\(20–22 March\) will move to the new dates/],
  ])(
    'with canEditEntries=%s, a moved event explains the update and writes the new dates',
    async (canEditEntries, message) => {
      const services = await openCalendar();
      services.deviceCalendar.canEditEntries = canEditEntries;
      await pressButton(/Add to calendar/);
      await reviseEvent(services, { startDate: '2027-04-10', endDate: '2027-04-12' });

      await pressButton(/Update calendar/);
      expect(screen.getByText(message)).toBeOnTheScreen();
      await pressButton('Write the new dates');

      expect(services.deviceCalendar.entries.at(-1)).toMatchObject({
        startDate: '2027-04-10',
        endDate: '2027-04-12',
      });
      expect(screen.getByText('In calendar')).toBeOnTheScreen();
    },
  );

  test('an added event that is cancelled stays listed, with a hint to delete its entry', async () => {
    const services = await openCalendar();
    await pressButton(/Add to calendar/);

    await reviseEvent(services, { removedAt: REMOVED_AT });

    expect(screen.getByText('Removed from the programme')).toBeOnTheScreen();
    expect(screen.getByText(/Remember to delete the entry/)).toBeOnTheScreen();
  });
});

describe('Remind me', () => {
  test('a second offset replaces the first', async () => {
    const services = await openCalendar();
    await pressButton(/Remind me/);
    await pressRadio(/7 days before/);

    await pressButton(/Change reminder: 7 days before/);
    await pressRadio(/3 days before/);

    expect(listFireTimes(services)).toEqual([new Date('2027-03-17T09:00')]);
  });

  test('disables the offsets that are past, including today after 09:00', async () => {
    await openCalendar([{ ...EVENT, startDate: '2027-03-04' }]);

    await pressButton(/Remind me/);

    expect(screen.getByRole('radio', { disabled: false })).toHaveTextContent(/1 day before/);
  });

  test('explains why no offset is left', async () => {
    await openCalendar([{ ...EVENT, startDate: '2027-03-02' }]);

    await pressButton(/Remind me/);

    expect(screen.getByText('The event is too close for a reminder')).toBeOnTheScreen();
  });

  test('refuses an offset whose time passed while the sheet was open', async () => {
    jest.setSystemTime(new Date('2027-03-19T08:59:50'));
    await openCalendar();
    await pressButton(/Remind me/);
    jest.setSystemTime(new Date('2027-03-19T09:00:10'));

    await pressRadio(/1 day before/);

    expect(screen.getByText('That time has passed. No reminder was set.')).toBeOnTheScreen();
  });

  test('the sheet deletes the reminder', async () => {
    const services = await openCalendar();
    await pressButton(/Remind me/);
    await pressRadio(/7 days before/);

    await pressButton(/Change reminder/);
    await pressButton('Delete reminder');

    expect(listFireTimes(services)).toEqual([]);
  });

  test('setting a reminder re-renders no button of another event', async () => {
    await openCalendar([EVENT, buildEvent({ name: 'Yaz Kupası' })]);
    Button.mockClear();

    await pressButton('Remind me: Bahar Kupası');
    await pressRadio(/7 days before/);

    const labels = Button.mock.calls.map(([props]) => props.accessibilityLabel).join();
    expect(labels).toContain('Bahar Kupası');
    expect(labels).not.toContain('Yaz Kupası');
  });
});

test('an event that is under way can be added but has no reminder button', async () => {
  await openCalendar([{ ...EVENT, startDate: '2027-02-27', endDate: '2027-03-01' }]);

  expect(screen.getByText('Under way')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Bahar Kupası/ })).toHaveTextContent(/Add to calendar/);
});

test('an event that is over has no buttons', async () => {
  await openCalendar([{ ...EVENT, startDate: '2027-02-27', endDate: '2027-02-28' }]);

  expect(screen.getByText('Bahar Kupası')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Bahar Kupası/ })).toBeNull();
});

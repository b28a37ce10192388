import { createFakePhone } from '../../test/fakes/createFakePhone';

const READ_CALENDAR = 'android.permission.READ_CALENDAR';
const WRITE_CALENDAR = 'android.permission.WRITE_CALENDAR';
const IOS_CALENDARS = 'ios.permission.CALENDARS';

/** The module reads `Platform.OS` when it loads. */
function loadService(platform, phone = createFakePhone()) {
  const library = {
    PERMISSIONS: {
      ANDROID: { READ_CALENDAR, WRITE_CALENDAR },
      IOS: { CALENDARS: IOS_CALENDARS },
    },
    canScheduleExactAlarms: jest.fn(),
    checkMultiple: jest.fn(),
    checkNotifications: jest.fn(),
    openSettings: jest.fn(),
    requestMultiple: jest.fn(),
    requestNotifications: jest.fn(),
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('react-native-permissions', () => library);
  const { createPermissionService } = require('./createPermissionService');
  const service = createPermissionService(phone.startProcess().storage);
  return { service, library };
}

describe('on iOS', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['limited', 'denied'],
    ['unavailable', 'denied'],
  ])('the calendar status "%s" becomes "%s"', async (status, expected) => {
    const { service, library } = loadService('ios');
    library.checkMultiple.mockResolvedValue({ [IOS_CALENDARS]: status });

    expect(await service.getStatus('calendar')).toBe(expected);
  });

  test('exact alarms are always granted', async () => {
    const { service } = loadService('ios');

    expect(await service.getStatus('exactAlarms')).toBe('granted');
  });

  test('the notification prompt asks for alerts and sound', async () => {
    const { service, library } = loadService('ios');
    library.requestNotifications.mockResolvedValue({ status: 'granted' });

    expect(await service.request('notifications')).toBe('granted');
    expect(library.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });
});

describe('on Android', () => {
  /** Resolves to the status that a later process reports for `systemStatus`. */
  async function getStatusAfterRefusal(systemStatus) {
    const phone = createFakePhone();
    const first = loadService('android', phone);
    first.library.requestNotifications.mockResolvedValue({ status: 'denied' });
    await first.service.request('notifications');

    const { service, library } = loadService('android', phone);
    library.checkNotifications.mockResolvedValue({ status: systemStatus });
    return service.getStatus('notifications');
  }

  test('a permission that was never requested is undetermined', async () => {
    const { service, library } = loadService('android');
    library.checkNotifications.mockResolvedValue({ status: 'denied' });

    expect(await service.getStatus('notifications')).toBe('undetermined');
  });

  test('a refusal is remembered after a restart', async () => {
    expect(await getStatusAfterRefusal('denied')).toBe('denied');
  });

  test('a grant in the system settings overrides a refusal', async () => {
    expect(await getStatusAfterRefusal('granted')).toBe('granted');
  });

  test('the calendar needs both read and write access', async () => {
    const { service, library } = loadService('android');
    library.requestMultiple.mockResolvedValue({
      [READ_CALENDAR]: 'granted',
      [WRITE_CALENDAR]: 'denied',
    });

    expect(await service.request('calendar')).toBe('denied');
    expect(library.requestMultiple).toHaveBeenCalledWith([
      READ_CALENDAR,
      WRITE_CALENDAR,
    ]);
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])(
    'canScheduleExactAlarms %s becomes "%s"',
    async (canSchedule, expected) => {
      const { service, library } = loadService('android');
      library.canScheduleExactAlarms.mockResolvedValue(canSchedule);

      expect(await service.getStatus('exactAlarms')).toBe(expected);
    },
  );

  test.each([
    ['notifications', 'notifications'],
    ['calendar', 'application'],
    ['exactAlarms', 'alarms'],
  ])('the fix for %s opens the "%s" page', async (kind, page) => {
    const { service, library } = loadService('android');
    await service.openSettings(kind);

    expect(library.openSettings).toHaveBeenCalledWith(page);
  });
});

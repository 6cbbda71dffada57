import { readText } from '../repositoryFiles';

test("builds Notifee's one-shot iOS triggers in GMT, with their zone", () => {
  const source = readText(
    'node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
  );

  expect(source).toContain('[NSTimeZone timeZoneForSecondsFromGMT:0]');
  expect(source).toContain(
    'calendarUnit |= NSCalendarUnitCalendar | NSCalendarUnitTimeZone',
  );
  expect(source).toContain('[calendar components:calendarUnit fromDate:date]');
});

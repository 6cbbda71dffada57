import { createUrlRelay } from './createUrlRelay';

const listener = jest.fn();
let relay;

beforeEach(() => {
  listener.mockClear();
  relay = createUrlRelay();
});

test('holds only the latest link until there is a listener', () => {
  relay.emit('bellhour://alarms');
  relay.emit('bellhour://calendar');

  relay.subscribe(listener);

  expect(listener.mock.calls).toEqual([['bellhour://calendar']]);
});

test('delivers a held link only once', () => {
  relay.emit('bellhour://alarms');
  relay.subscribe(jest.fn())();

  relay.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('holds a link that arrives between two listeners', () => {
  relay.subscribe(jest.fn())();
  relay.emit('bellhour://alarms');

  relay.subscribe(listener);

  expect(listener.mock.calls).toEqual([['bellhour://alarms']]);
});

test('keeps the new listener when the old one unsubscribes late', () => {
  const unsubscribeOld = relay.subscribe(jest.fn());
  relay.subscribe(listener);
  unsubscribeOld();

  relay.emit('bellhour://alarms');

  expect(listener.mock.calls).toEqual([['bellhour://alarms']]);
});

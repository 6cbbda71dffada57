import {
  useEffect,
  useReducer,
  type FormEvent,
  type ReactElement,
} from 'react';
import type { NotificationItem } from '../../src/domain/notifications/types';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Control } from './controls';

type Props = {
  fakes: FakeServices;
  controls: Control[];
  /** Called after a change, as if the user had come back from the OS's settings. */
  onChange(): void;
};

const REFRESH_INTERVAL_MS = 500;

function formatUtc(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 19);
}

function describeItem({ fireAtMs, title }: NotificationItem): string {
  return `${formatUtc(fireAtMs)}Z ${title}`;
}

export function ControlPanel({
  fakes: { clock, notifications },
  controls,
  onChange,
}: Props): ReactElement {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function setClock(nowMs: number): void {
    notifications.advanceTo(nowMs);
    clock.setNowMs(nowMs);
  }

  function submitClock(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    setClock(Date.parse(`${new FormData(event.currentTarget).get('now')}Z`));
  }

  function resetDevice(): void {
    localStorage.clear();
    window.location.reload();
  }

  const [nextItem] = notifications.pending;
  return (
    <>
      <h2>Device at {formatUtc(clock.getNowMs())}Z</h2>
      <form onSubmit={submitClock}>
        <label>
          Clock (UTC)
          <input
            name="now"
            type="datetime-local"
            step={1}
            required
            defaultValue={formatUtc(clock.getNowMs())}
          />
        </label>
        <p>
          <button>Set clock</button>{' '}
          <button
            type="button"
            disabled={!nextItem}
            onClick={() => setClock(nextItem.fireAtMs)}
          >
            Skip to next notification
          </button>{' '}
          <button type="button" onClick={resetDevice}>
            Erase data
          </button>
        </p>
      </form>
      {controls.map(control => (
        <label key={control.name}>
          {control.label}
          <select
            value={control.getValue()}
            onChange={event => {
              control.setValue(event.target.value);
              refresh();
              onChange();
            }}
          >
            {control.options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Delivered ({notifications.delivered.length})</h2>
      <ol aria-label="Delivered" tabIndex={0}>
        {notifications.delivered.map(item => (
          <li key={`${item.id}:${item.fireAtMs}`}>
            {describeItem(item)}{' '}
            <button onClick={() => notifications.press(item)}>Tap</button>
            <br />
            {item.body}
          </li>
        ))}
      </ol>
      <h2>Pending ({notifications.pending.length})</h2>
      <ol aria-label="Pending" tabIndex={0}>
        {notifications.pending.map(item => (
          <li key={item.id}>{describeItem(item)}</li>
        ))}
      </ol>
    </>
  );
}

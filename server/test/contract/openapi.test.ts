import { pino } from 'pino';
import { expect } from 'vitest';
import { z } from 'zod';
import { consoleMailer } from '../../dev/consoleMailer.js';
import document from '../../openapi.json' with { type: 'json' };
import { createApp } from '../../src/createApp.js';
import { readAppBundle } from '../support/appBundle.js';
import { test } from '../support/fixtures.js';
import {
  buildAlarm,
  buildReminder,
  buildTombstone,
  NOW,
} from '../support/records.js';

/** Builds a validator from the published file, as a client would. */
function findViolations(componentName: string, value: unknown) {
  const $defs = JSON.parse(
    JSON.stringify(document.components.schemas).replaceAll(
      '#/components/schemas/',
      '#/$defs/',
    ),
  );
  return (
    z
      .fromJSONSchema({ $ref: `#/$defs/${componentName}`, $defs })
      .safeParse(value).error?.issues ?? []
  );
}

test('documents exactly the routes that the app serves', ({ repositories }) => {
  const app = createApp({
    repositories,
    mailer: consoleMailer,
    logger: pino(),
    hashSecret: '',
    trustedProxies: [],
  });
  const routerLayers = app.router.stack.flatMap(
    layer => (layer.handle as typeof app.router).stack ?? [],
  );
  const servedRoutes = routerLayers.map(
    ({ route }) => `${route!.stack[0]!.method} ${route!.path}`,
  );
  const documentedRoutes = Object.entries(document.paths).flatMap(
    ([path, item]) => Object.keys(item).map(method => `${method} ${path}`),
  );
  expect(servedRoutes.toSorted()).toEqual(documentedRoutes.toSorted());
});

test('describes a sync response', async ({ device }) => {
  const response = await device.putSync({
    alarms: [buildAlarm(1)],
    deletedAlarms: [buildTombstone(2)],
    settings: { locale: { value: null, updatedAt: NOW } },
    reminders: [buildReminder('decision:FED:2027-01-27')],
  });
  expect(findViolations('SyncState', response.body)).toEqual([]);
});

test('describes an error response', async ({ device }) => {
  const response = await device.putSync({
    deletedAlarms: [buildTombstone(1, '2030-01-01T00:00:00.000Z')],
  });
  expect(findViolations('ApiError', response.body)).toEqual([]);
});

test('tolerates unknown properties in a bundle', () => {
  const bundle = readAppBundle();
  const exchanges = bundle.exchanges.map(exchange => ({
    ...exchange,
    website: 'example.com',
  }));
  expect(
    findViolations('ScheduleBundle', { ...bundle, exchanges, notices: [] }),
  ).toEqual([]);
});

test('carries the patterns of a bundle', () => {
  const bundle = {
    ...readAppBundle(),
    funding: { intervalHours: 24, anchorsUtc: ['24:00'] },
  };
  expect(findViolations('ScheduleBundle', bundle)).toMatchObject([
    { path: ['funding', 'anchorsUtc', 0] },
  ]);
});

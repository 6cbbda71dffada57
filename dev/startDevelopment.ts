// `npm run dev`: starts the server, Metro and the browser preview together.
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const serverPort = process.env.PORT ?? '3000';

const commands = [
  { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
  { name: 'preview', command: 'npm run --silent preview' },
];

console.log('Preview  http://localhost:5173');
console.log('Metro    http://localhost:8081');
if (existsSync('server/node_modules')) {
  console.log(`Server   http://localhost:${serverPort}`);
  commands.push({
    name: 'server',
    command: 'npm run --silent dev --prefix server',
  });
} else {
  console.log(
    'Server   not started. Run `npm ci --prefix server` once for sign-in and schedule updates.',
  );
}
console.log('Press Ctrl-C to stop.\n');

concurrently(commands, {
  prefix: 'name',
  prefixColors: 'auto',
  killOthersOn: ['failure', 'success'],
}).result.catch(() => {
  process.exitCode = 1;
});

/** The macOS app, in memory. Its server answers from `responses`, or is unreachable. */
export class FakeMenuBarHost {
  device = {
    nowMs: Date.parse('2027-01-12T15:00:00Z'),
    timeZone: 'Europe/London',
    locales: ['en-GB'],
    uses24HourClock: true,
  };
  values = new Map();
  token = null;
  isKeychainWritable = true;
  /** By path, without its query. */
  responses = {};
  requests = [];
  snapshot;
  snapshotCount = 0;
  panel;

  readDevice() {
    return JSON.stringify(this.device);
  }

  readValue(key) {
    return this.values.get(key) ?? null;
  }

  writeValue(key, value) {
    this.values.set(key, value);
  }

  readToken() {
    return this.token;
  }

  writeToken(token) {
    if (this.isKeychainWritable) {
      this.token = token;
    }
    return this.isKeychainWritable;
  }

  sendRequest(requestJson, onResponse) {
    const request = JSON.parse(requestJson);
    this.requests.push(request);
    const { status = 0, body } =
      this.responses[request.path.split('?')[0]] ?? {};
    onResponse(status, body ? JSON.stringify(body) : '');
  }

  showSnapshot(snapshotJson) {
    this.snapshot = JSON.parse(snapshotJson);
    this.snapshotCount += 1;
  }

  showPanel(panelJson) {
    this.panel = JSON.parse(panelJson);
  }

  /** Makes the server accept any sign-in, for an account with these settings. */
  acceptSignIn(settingValues) {
    const settings = Object.fromEntries(
      Object.entries(settingValues).map(([name, value]) => [
        name,
        { value, updatedAt: '2027-01-11T00:00:00.000Z' },
      ]),
    );
    Object.assign(this.responses, {
      '/auth/request-code': { status: 204 },
      '/auth/verify': { status: 200, body: { token: 't1', accountId: 'a1' } },
      '/sync': { status: 200, body: { settings } },
    });
  }
}

export async function signIn(menuBar) {
  menuBar.beginSignIn();
  await menuBar.submitSignIn('trader@example.com');
  await menuBar.submitSignIn('123456');
}

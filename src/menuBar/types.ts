/** What the macOS app lends the script. Structured values cross as JSON. */
export interface MenuBarHost {
  /** A `MenuBarDevice`. */
  readDevice(): string;
  readValue(key: string): string | null;
  /** Null removes the value. */
  writeValue(key: string, value: string | null): void;
  readToken(): string | null;
  /** Null removes the token. Returns false when the keychain refuses. */
  writeToken(token: string | null): boolean;
  /** Sends a `HostRequest`. `status` is 0 when no response arrives. */
  sendRequest(
    requestJson: string,
    onResponse: (status: number, body: string) => void,
  ): void;
  /** Receives a `Snapshot`. */
  showSnapshot(snapshotJson: string): void;
  /** Receives a `MenuBarPanel`. */
  showPanel(panelJson: string): void;
}

export type MenuBarDevice = {
  nowMs: number;
  timeZone: string;
  locales: string[];
  uses24HourClock: boolean;
};

export type HostRequest = {
  method: 'GET' | 'POST';
  /** Appended to the server's address. */
  path: string;
  headers: Record<string, string>;
  body?: string;
};

/** What the panel shows below the markets. All text is translated. */
export type MenuBarPanel = {
  labels: Record<
    'options' | 'openAtLogin' | 'quit' | 'signIn' | 'signOut' | 'cancel',
    string
  >;
  /** Present while signed in. */
  email?: string;
  /** Present while signing in. */
  form?: {
    step: 'email' | 'code';
    prompt: string;
    fieldLabel: string;
    submitLabel: string;
    isBusy: boolean;
  };
  error?: string;
};

/** What the macOS app calls. Results arrive through `MenuBarHost`. */
export interface MenuBarCommands {
  /** Call at launch and once a minute. It decides what is due. */
  refresh(): Promise<void>;
  /** Call when the panel opens. */
  refreshSettings(): Promise<void>;
  beginSignIn(): void;
  /** `text` is the address or the code, whichever the form asks for. */
  submitSignIn(text: string): Promise<void>;
  cancelSignIn(): void;
  signOut(): Promise<void>;
}

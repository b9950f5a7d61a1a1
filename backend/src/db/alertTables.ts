export interface InstallationRow {
  /** A hash of the device id and the token. Neither is stored. */
  key: string;
  /** Rises with every write, so that a write from a stale copy fails. */
  revision: number;
  /** JSON; null while alerts are off. */
  following: string | null;
  /** JSON. */
  journal: string;
  seen_at: number;
}

export interface AlertTables {
  installations: InstallationRow;
  /** Changes to journals that may not have reached their rows yet. */
  alert_receipts: { serial: number; body: string };
}

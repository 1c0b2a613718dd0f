import type { IsoDate } from '../../domain/primitives';

/** An all-day entry in the phone's calendar. */
export interface CalendarEntry {
  title: string;
  location?: string;
  notes: string;
  startDate: IsoDate;
  /** The last day, inclusive. */
  endDate: IsoDate;
}

export interface WrittenEntry extends Pick<CalendarEntry, 'startDate' | 'endDate'> {
  entryId: string;
}

export interface DeviceCalendar {
  /** False where the app has write-only access, which can neither read nor change an existing entry. */
  canEditEntries: boolean;
  /** Shows the system prompt when the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Resolves to the `entryId`. With `canEditEntries`, it updates `previousEntry` or an entry equal to `entry`
   * when the calendar still has one. In every other case it adds an entry.
   */
  writeEntry(entry: CalendarEntry, previousEntry?: WrittenEntry): Promise<string>;
}

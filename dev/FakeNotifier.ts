import { createObservable, type Unsubscribe } from '../src/lib/observable';
import type {
  Clock,
  NotificationPermission,
  Notifier,
  ScheduledReminder
} from '../src/services/types';

/** Holds notifications in memory, and delivers them by `clock`, which may be virtual. */
export class FakeNotifier implements Notifier {
  readonly delivered = createObservable<ScheduledReminder[]>([]);
  scheduled: ScheduledReminder[] = [];
  private lastId = 0;
  private tapListener: ((recordId: string) => void) | null = null;
  private launchRecordId: string | null = null;

  constructor(
    private readonly clock: Clock,
    public currentPermission: NotificationPermission = 'granted'
  ) {}

  async schedule(recordId: string, fireAt: Date, title: string, body: string): Promise<string> {
    this.lastId += 1;
    const id = String(this.lastId);
    this.scheduled = [...this.scheduled, { id, recordId, fireAt, title, body }];
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled = this.scheduled.filter((reminder) => reminder.id !== id);
  }

  async listScheduled(): Promise<ScheduledReminder[]> {
    return this.scheduled;
  }

  async permission(): Promise<NotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.currentPermission === 'undetermined') this.currentPermission = 'granted';
    return this.currentPermission;
  }

  subscribeToTaps(listener: (recordId: string) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchRecordId) listener(this.launchRecordId);
    this.launchRecordId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Delivers the notifications whose time has come, and returns all delivered so far. */
  deliverDue(): ScheduledReminder[] {
    const due = this.scheduled.filter(({ fireAt }) => fireAt <= this.clock.now());
    this.scheduled = this.scheduled.filter((reminder) => !due.includes(reminder));
    if (due.length > 0) this.delivered.setValue([...this.delivered.getValue(), ...due]);
    return this.delivered.getValue();
  }

  /** While the app is closed, the tap is reported at its next launch. */
  tapNotification(recordId: string): void {
    if (this.tapListener) this.tapListener(recordId);
    else this.launchRecordId = recordId;
  }
}

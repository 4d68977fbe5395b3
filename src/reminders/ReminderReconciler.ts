import type { Records } from '../domain/records';
import { i18n } from '../i18n';
import { Mutex } from '../lib/mutex';
import { createObservable } from '../lib/observable';
import type { NotificationPermission, Reminder, Services } from '../services/types';
import { EMPTY_PLAN, planReminders, type ReminderPlan } from './planReminders';

const TEST_RECORD_ID = 'test';
const TEST_REMINDER_DELAY_MS = 5_000;

function getReminderKey({ recordId, fireAt, title, body }: Reminder): string {
  return JSON.stringify([recordId, fireAt.getTime(), title, body]);
}

/** Makes the system's scheduled notifications match the reminders that should exist. */
export class ReminderReconciler {
  /** Null until the first run. */
  readonly permission = createObservable<NotificationPermission | null>(null);
  readonly hasFailed = createObservable(false);
  private readonly mutex = new Mutex();
  private latestRunId = 0;

  constructor(private readonly services: Pick<Services, 'notifier' | 'clock'>) {}

  /** `records` is null when signed out. Runs never interleave, and a newer one replaces a waiting one. */
  reconcileReminders(records: Records | null): Promise<void> {
    this.latestRunId += 1;
    const runId = this.latestRunId;
    return this.mutex.runExclusive(async () => {
      if (runId !== this.latestRunId) return;
      try {
        await this.applyPlan(await this.buildPlan(records));
        this.hasFailed.setValue(false);
      } catch {
        this.hasFailed.setValue(true);
      }
    });
  }

  async requestPermission(): Promise<void> {
    this.permission.setValue(await this.services.notifier.requestPermission());
  }

  async sendTestReminder(): Promise<void> {
    const { notifier, clock } = this.services;
    const fireAt = new Date(clock.now().getTime() + TEST_REMINDER_DELAY_MS);
    await notifier.schedule(
      TEST_RECORD_ID,
      fireAt,
      i18n.t('reminders.test.title'),
      i18n.t('reminders.test.body')
    );
  }

  private async buildPlan(records: Records | null): Promise<ReminderPlan> {
    const { notifier, clock } = this.services;
    const permission = await notifier.permission();
    this.permission.setValue(permission);
    return records && permission === 'granted' ? planReminders(records, clock.now()) : EMPTY_PLAN;
  }

  private async applyPlan({ upcoming, due }: ReminderPlan): Promise<void> {
    const { notifier } = this.services;
    const missingKeys = new Set([...upcoming, ...due].map(getReminderKey));
    for (const scheduled of await notifier.listScheduled()) {
      // The key is removed on its first match, so a duplicate is cancelled too.
      const isExpected = missingKeys.delete(getReminderKey(scheduled));
      if (!isExpected && scheduled.recordId !== TEST_RECORD_ID) await notifier.cancel(scheduled.id);
    }
    const missing = upcoming.filter((reminder) => missingKeys.has(getReminderKey(reminder)));
    for (const { recordId, fireAt, title, body } of missing) {
      await notifier.schedule(recordId, fireAt, title, body);
    }
  }
}

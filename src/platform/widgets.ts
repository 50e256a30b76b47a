/**
 * The home screen widgets display a snapshot that the app has localized and formatted. They compute nothing: they pick
 * the entry of the device's current date. targets/widget/WidgetSnapshot.swift decodes the same structure from JSON.
 */
import type {ExpenseKind, LocalDate} from '@tallygoose/core';

/** Formatted totals such as `¥1,280.00`, or masks while the app lock is on. */
export type WidgetAmounts = Record<ExpenseKind, string>;

export const WIDGET_PERIODS = ['day', 'week', 'month'] as const;

export type WidgetPeriod = (typeof WIDGET_PERIODS)[number];

/** The totals to show from the local midnight that starts `startDate`, until the next entry starts. */
export interface WidgetEntry extends Record<WidgetPeriod, WidgetAmounts> {
  startDate: LocalDate;
}

export interface WidgetSnapshot {
  /** The ledger's name. */
  title: string;
  /** What a tap opens: `tallygoose://chat/<ledgerId>`. */
  url: string;
  /** `Today`, `This week`, `This month`, `Personal` and `Business` in the app's language. */
  labels: Record<WidgetPeriod | ExpenseKind, string>;
  /**
   * At least one, in ascending order. Start with yesterday, which is the date after a flight westward. The last entry
   * is shown indefinitely, so end with a day on which all totals are zero.
   */
  entries: WidgetEntry[];
}

export interface HomeScreenWidgets {
  /** Stores `snapshot` and redraws the widgets. With null, which means no ledger, they ask the user to open the app. */
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}

export function getCurrentEntry(
  {entries}: WidgetSnapshot,
  today: LocalDate,
): WidgetEntry {
  return entries.findLast(entry => entry.startDate <= today) ?? entries[0]!;
}

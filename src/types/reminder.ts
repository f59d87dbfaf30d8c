export interface Reminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  date: Date;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `/nights/3`. */
  path: string;
}

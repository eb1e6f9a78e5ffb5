export type Permission = "granted" | "denied" | "undetermined";

export interface Scheduled {
  id: string;
  fireAt: number;
  title: string;
  body: string;
}

/** Local notifications. Scheduling an id again replaces it. */
export interface Notifier {
  schedule(id: string, fireAt: number, title: string, body: string): Promise<void>;
  /** Also takes it off the screen if it has fired. */
  cancel(id: string): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** What is waiting to fire, or has fired and is still shown. */
  list(): Promise<Scheduled[]>;
  /** Calls back with the id of a notification that was tapped. Returns how to stop. */
  onOpen(listener: (id: string) => void): () => void;
}

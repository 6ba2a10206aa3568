/** One text that outlives the app: the ride to come back to, and any leave not yet delivered. */
export interface SessionStorage {
  load(): Promise<string | null>;
  save(text: string): Promise<void>;
}

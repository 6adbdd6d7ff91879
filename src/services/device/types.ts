export interface DeviceService {
  appVersion: string;
  /** The user's languages as BCP 47 tags, most preferred first. */
  languageTags(): readonly string[];
  /** The time, in ISO 8601. */
  now(): string;
  /** A random UUID. */
  newId(): string;
}

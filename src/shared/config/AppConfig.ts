export interface AppConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
}

export interface BuildSettings {
  /** Runs on the stand-in, with storage of its own. */
  demo: boolean;
  /** Stand-in variations, comma separated: see network/standIn. */
  demoScenario: string;
  summaryUrl: string | null;
  /** Where the owner hosts the privacy policy. */
  privacyUrl: string | null;
  /** Replaces "https://" in LHMT's URLs, for the browser's loopback proxy. */
  proxyPrefix: string | null;
  /** Sent with each request to LHMT. A browser would need LHMT's leave for any. */
  requestHeaders?: Record<string, string>;
}

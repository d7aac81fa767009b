const PRIVATE_DATA_PATTERNS = {
  'an e-mail address': /[\w.+-]+@[\w-]+\.[a-z]{2,}/i,
  'a coordinate': /\b(4[7-9]|5[0-5])\.\d{3}/,
  'a session token': /bearer|(?<![\w/-])[\w-]{43}(?![\w/-])/i,
  'a sign-in code': /#code=|\b[0-9A-Z]{4}(-[0-9A-Z]{4}){2,}\b(?!-)/,
};

/** Throws when a log line holds personal data. Every test server's log is checked on close. */
export function assertPrivateLogs(logLines) {
  for (const line of logLines) {
    // A request id is a random UUID, parts of which can resemble a sign-in code.
    const { reqId, ...fields } = JSON.parse(line);
    for (const [description, pattern] of Object.entries(PRIVATE_DATA_PATTERNS)) {
      if (pattern.test(JSON.stringify(fields))) {
        throw new Error(`A log line contains ${description}: ${line}`);
      }
    }
  }
}

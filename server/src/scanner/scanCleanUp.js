export async function deleteExpiredScanCounts() {}

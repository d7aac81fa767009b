export async function deleteExpiredCredentials() {}

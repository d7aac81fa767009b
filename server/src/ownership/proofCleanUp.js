export async function deleteExpiredProofs() {}

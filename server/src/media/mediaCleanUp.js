export async function deleteUnusedMedia() {}

export async function switchUser(_container: unknown, _credentials: unknown): Promise<void> {}

export async function loadSampleRecords(_session: unknown): Promise<void> {}

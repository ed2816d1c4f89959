import writeWorkbook from 'write-excel-file/universal';

export async function buildWorkbook(sheets) {
  const blob = await writeWorkbook(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
